const { defineConfig } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const globals = require('globals');

// Imports run only down this list, or within one entry.
const LAYERS = [
  'src/navigation',
  'src/screens',
  'src/components/!(ui)/**',
  'src/components/ui',
  'src/store',
  'src/theme',
  'src/lib',
  'src/journal',
].map((layer) => (layer.endsWith('**') ? layer : `${layer}/**`));

const zones = [
  ...LAYERS.slice(1).map((target, index) => ({
    target,
    from: LAYERS.slice(0, index + 1),
    message: 'Imports run down the layers: see docs/architecture.md.',
  })),
  { target: 'src/components/**', from: 'src/store/**', message: 'Components take props.' },
];

// Node and Chromium have these, so no test would notice one.
const ITERATOR =
  ':matches([object.callee.property.name=/^(keys|values|entries)$/][object.arguments.length=0], ' +
  '[object.callee.property.name=matchAll])';
const NOT_IN_HERMES = [
  'MemberExpression[property.name=/^(toSorted|toArray)$/]',
  'MemberExpression[object.name=/^(Object|Map)$/][property.name=groupBy]',
  'MemberExpression[object.name=Intl][property.name!=/^(Collator|DateTimeFormat|NumberFormat)$/]',
  `MemberExpression[property.name!=next]${ITERATOR}`,
].map((selector) => ({ selector, message: 'Hermes lacks this, so it would throw on a phone.' }));

module.exports = defineConfig([
  { ignores: ['dist/', 'android/', 'ios/', '.expo/', 'bench/out/', 'test-results/', 'coverage/'] },
  expo,
  {
    rules: {
      'prefer-const': 'error',
      'no-empty': 'error',
      'no-shadow': 'error',
      'import/order': [
        'error',
        { alphabetize: { order: 'asc', caseInsensitive: true }, named: true },
      ],
    },
  },
  {
    files: ['App.js', 'src/**'],
    ignores: ['**/*.test.js'],
    rules: {
      'import/no-restricted-paths': ['error', { zones }],
      'import/named': 'error',
      'no-console': 'error',
      'no-restricted-globals': ['error', 'fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource'],
      'no-restricted-syntax': ['error', ...NOT_IN_HERMES],
    },
  },
  {
    files: ['src/**'],
    ignores: ['src/components/ui/buttons/Pressable*.js'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          name: 'react-native',
          importNames: ['Pressable', 'TouchableOpacity', 'TouchableHighlight', 'Button'],
          message: 'PressableScale and PressableHighlight guard against a double tap.',
        },
      ],
    },
  },
  {
    files: ['src/journal/**'],
    ignores: ['**/*.test.js'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: ['react*', 'expo', 'expo-*', '@react*', '@expo*'] },
      ],
      'no-restricted-properties': [
        'error',
        { object: 'Date', property: 'now', message: 'The rules take the time as an argument.' },
      ],
    },
  },
  {
    files: ['*.config.js', 'scripts/**', 'plugins/**', 'bench/**', 'e2e/**', 'test/**'],
    languageOptions: { globals: globals.node },
  },
  { files: ['**/*.test.js', 'test/**'], languageOptions: { globals: globals.jest } },
]);
