// Blocking INTERNET strips it from every build. Debug builds get it back, to reach their bundler.
const path = require('node:path');
const { AndroidConfig, withDangerousMod } = require('expo/config-plugins');

const { readAndroidManifestAsync, writeAndroidManifestAsync } = AndroidConfig.Manifest;
const INTERNET = 'android.permission.INTERNET';

async function allowInternet(file) {
  const xml = await readAndroidManifestAsync(file);
  const others = (xml.manifest['uses-permission'] ?? []).filter(
    ({ $ }) => $['android:name'] !== INTERNET,
  );
  xml.manifest['uses-permission'] = [
    ...others,
    { $: { 'android:name': INTERNET, 'tools:node': 'replace' } },
  ];
  await writeAndroidManifestAsync(file, xml);
}

module.exports = (config) =>
  withDangerousMod(config, [
    'android',
    async (mod) => {
      const sources = path.join(mod.modRequest.platformProjectRoot, 'app', 'src');
      for (const build of ['debug', 'debugOptimized']) {
        await allowInternet(path.join(sources, build, 'AndroidManifest.xml'));
      }
      return mod;
    },
  ]);
