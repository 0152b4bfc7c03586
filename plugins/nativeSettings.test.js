// Generates the native projects in a scratch folder, which needs neither SDK, and reads them.
const { execFileSync } = require('node:child_process');
const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');
const { expo } = require('../scripts/expo');

const root = path.join(__dirname, '..');
const project = fs.mkdtempSync(path.join(os.tmpdir(), 'native-settings-'));
const read = (file) => fs.readFileSync(path.resolve(project, file), 'utf8');
const manifest = (build) => read(`android/app/src/${build}/AndroidManifest.xml`);
const permissionsIn = (xml) => xml.match(/<uses-permission[^>]*>/g) ?? [];
const nameOf = (tag) => /android:name="([^"]+)"/.exec(tag)[1];

beforeAll(() => {
  for (const entry of ['app.json', 'package.json', 'assets', 'plugins']) {
    fs.cpSync(path.join(root, entry), path.join(project, entry), { recursive: true });
  }
  fs.symlinkSync(path.join(root, 'node_modules'), path.join(project, 'node_modules'));
  const template = path.join(root, 'node_modules/expo/template.tgz');
  expo(['prebuild', '--no-install', '--template', template], {
    cwd: project,
    stdio: 'pipe',
    env: { CI: '1' },
  });
}, 180_000);

afterAll(() => fs.rmSync(project, { recursive: true }));

test('an Android release keeps no permission, its own or a library’s', () => {
  const tags = permissionsIn(manifest('main'));
  expect(tags.filter((tag) => !tag.includes('tools:node="remove"'))).toEqual([]);

  const search = ['node_modules', '-path', '*/android/src/main/AndroidManifest.xml'];
  const libraries = execFileSync('find', search, { cwd: root, encoding: 'utf8' })
    .trim()
    .split('\n');
  const merged = libraries
    .flatMap((file) => permissionsIn(read(path.join(root, file))))
    .map(nameOf);
  expect(merged).toContain('android.permission.VIBRATE');
  expect(tags.map(nameOf)).toEqual(expect.arrayContaining(merged));
});

test('an Android release is signed with the owner’s key, and only a debug build with the public one', () => {
  const gradle = read('android/app/build.gradle');
  const keys = [...gradle.matchAll(/(\w+) \{[^{}]*signingConfig signingConfigs\.(\w+)/g)];
  expect(keys.map(([, build, key]) => [build, key])).toEqual([
    ['debug', 'debug'],
    ['release', 'release'],
  ]);
  expect(gradle).toMatch(/:app:packageRelease'.*missingSigning.*throw new GradleException/s);

  const propertiesIn = (text) => new Set(text.match(/DRINK_TRACKER_\w+/g));
  expect(propertiesIn(gradle).size).toBe(4);
  expect(propertiesIn(read(path.join(root, 'docs/phones.md')))).toEqual(propertiesIn(gradle));
});

test('both phones get a build number that rises with the version', () => {
  const [major, minor, patch] = JSON.parse(read('app.json')).expo.version.split('.').map(Number);
  const build = major * 10_000 + minor * 100 + patch;
  expect(read('android/app/build.gradle')).toContain(`versionCode ${build}\n`);
  expect(read('ios/DrinkTracker/Info.plist')).toMatch(
    new RegExp(`CFBundleVersion</key>\\s*<string>${build}<`),
  );
});

test('Android has no backup, no update service and room for a full journal', () => {
  expect(manifest('main')).toContain('android:allowBackup="false"');
  expect(manifest('main')).toContain('updates.ENABLED" android:value="false"');
  expect(read('android/gradle.properties')).toContain('AsyncStorage_db_size_in_MB=64');
});

test.each(['cloud-backup', 'device-transfer'])(
  'Android leaves the journal out of a %s',
  (route) => {
    const [, name] = /android:dataExtractionRules="@xml\/(\w+)"/.exec(manifest('main'));
    const [, rules] = read(`android/app/src/main/res/xml/${name}.xml`).split(route);
    for (const domain of ['root', 'file', 'database']) {
      expect(rules).toContain(`<exclude domain="${domain}" path="." />`);
    }
  },
);

test('iOS adopts the scene life cycle, without which Xcode 27 builds are killed at launch', () => {
  expect(read('ios/DrinkTracker/Info.plist')).toMatch(
    /UIApplicationSceneManifest.*UISceneDelegateClassName/s,
  );
});

test.each(['debug', 'debugOptimized'])('an Android %s build can reach its bundler', (build) => {
  expect(permissionsIn(manifest(build)).map(nameOf)).toContain('android.permission.INTERNET');
});

test('iOS has no usage prompt, no update service and no backup of the journal', () => {
  expect(read('ios/DrinkTracker/Info.plist')).not.toMatch(/UsageDescription|ExcludeFromBackup/);
  expect(read('ios/DrinkTracker/Supporting/Expo.plist')).toMatch(
    /EXUpdatesEnabled<\/key>\s*<false/,
  );
});
