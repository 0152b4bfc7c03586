// Loads one of the app's ES modules into plain Node.
const { buildSync } = require('esbuild');

function loadSource(file) {
  const { outputFiles } = buildSync({
    entryPoints: [file],
    bundle: true,
    platform: 'node',
    write: false,
  });
  const loaded = { exports: {} };
  new Function('module', 'require', outputFiles[0].text)(loaded, require);
  return loaded.exports;
}

module.exports = { loadSource };
