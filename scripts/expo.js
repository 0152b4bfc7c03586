// Runs the Expo CLI for the build, the benchmark and the tests, none of which needs a network.
const { execFileSync } = require('node:child_process');

function expo(args, { env, ...options } = {}) {
  const cli = require.resolve('expo/bin/cli', { paths: [options.cwd ?? __dirname] });
  return execFileSync(process.execPath, [cli, ...args], {
    ...options,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...env },
  });
}

module.exports = { expo };
