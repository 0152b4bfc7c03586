// From Android 12, `allowBackup: false` no longer stops a phone-to-phone transfer. These rules do.
const fs = require('node:fs/promises');
const path = require('node:path');
const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');

const NAME = 'data_extraction_rules';

// Each domain is walked on its own, so excluding `root` does not cover the rest.
const EXCLUDES = ['root', 'file', 'database', 'sharedpref', 'external']
  .map((domain) => `    <exclude domain="${domain}" path="." />`)
  .join('\n');

const RULES = `<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
  <cloud-backup>
${EXCLUDES}
  </cloud-backup>
  <device-transfer>
${EXCLUDES}
  </device-transfer>
</data-extraction-rules>
`;

async function writeRules(mod) {
  const folder = path.join(mod.modRequest.platformProjectRoot, 'app/src/main/res/xml');
  await fs.mkdir(folder, { recursive: true });
  await fs.writeFile(path.join(folder, `${NAME}.xml`), RULES);
  return mod;
}

function nameRules(mod) {
  const { $ } = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
  $['android:dataExtractionRules'] = `@xml/${NAME}`;
  return mod;
}

module.exports = (config) =>
  withAndroidManifest(withDangerousMod(config, ['android', writeRules]), nameRules);
