// A spreadsheet on its way in and out, as real files.
const fs = require('node:fs');
const { aDrink } = require('../test/journals');
const { expect, test } = require('./app');
const { pickSpreadsheet } = require('./areas/import');

test.use({ locale: 'de-DE' });

test("a German phone's CSV comes back whole, and one that is not UTF-8 is refused", async ({
  app,
  page,
}) => {
  const details = {
    loggedAt: '2027-01-02T01:30:05.000+07:00',
    volumeMl: 354.882,
    price: 12050,
    currency: 'THB',
    name: '=Kölsch; "0,2" 🍺',
  };
  await app.open({ drinks: [aDrink('2027-01-01', details)] });
  const download = page.waitForEvent('download');
  await app.tap('open-settings', 'export-csv');
  const bytes = fs.readFileSync(await (await download).path());
  expect(bytes.toString()).toMatch(/^\uFEFFday;time;.*\n2027-01-01;01:30;354,882;/);

  await app.open({});
  await app.tap('open-settings');
  await pickSpreadsheet({ app, page }, Buffer.from('Date;Beer\n2025-03-14;Kölsch', 'latin1'));
  await app.shows({ 'error-toast': /CSV UTF-8/ });
  await pickSpreadsheet({ app, page }, bytes);
  await app.shows({ 'import-summary': /^Import 1 drink\?1 Jan 2027 · 120,50/ });
  await app.tap('import-save');
  await app.shows({ 'info-toast': /Imported 1 drink\./ });
  expect(await app.drinks()).toMatchObject([{ dayKey: '2027-01-01', ...details }]);
});
