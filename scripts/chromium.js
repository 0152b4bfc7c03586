// Finds the system's Chromium, or the one that CHROMIUM names.
const fs = require('node:fs');
const path = require('node:path');

function findChromium() {
  const found = ['chromium', 'chromium-browser', 'google-chrome']
    .flatMap((name) =>
      process.env.PATH.split(path.delimiter).map((folder) => path.join(folder, name)),
    )
    .find((file) => fs.existsSync(file));
  if (!found)
    throw new Error('Install Chromium, or set CHROMIUM to the path of Chrome or Chromium.');
  return found;
}

module.exports = { launchOptions: { executablePath: process.env.CHROMIUM || findChromium() } };
