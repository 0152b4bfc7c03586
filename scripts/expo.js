// Runs the Expo CLI for the build, the benchmark and the tests, none of which needs a network.
const { execFileSync } = require('node:child_process');

const CLI = require.resolve('expo/bin/cli');

function expo(args, { env, ...options } = {}) {
  return execFileSync(process.execPath, [CLI, ...args], {
    ...options,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...env },
  });
}

module.exports = { expo };
