// Exports the Android, iOS and web bundles to dist/.
const { expo } = require('./expo');

// The Hermes compiler has no build for Linux on Arm.
const lacksHermes = process.platform === 'linux' && process.arch === 'arm64';

expo(['export', '--platform', 'all', ...(lacksHermes ? ['--no-bytecode'] : [])], {
  stdio: 'inherit',
});
