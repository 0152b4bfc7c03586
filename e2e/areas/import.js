// Importing a spreadsheet, and undoing it.
const { expect } = require('../app');
const { words } = require('./shared');

// It leaves every question open.
const VAGUE = [
  'Date,Beer,ABV,Volume,Qty,Cost,Rating',
  '1/3/2025,Amber,5.2,12,2,6,4',
  '2/7/2025,"Porter, aged for two winters in a bourbon barrel",6,16,1,8.50,5',
  ',Pilsner,4.8,12,1,5,3',
].join('\n');

async function pickSpreadsheet({ app, page }, text) {
  const chooser = page.waitForEvent('filechooser');
  await app.tap('import');
  const file = { name: 'drinks.csv', mimeType: 'text/csv', buffer: Buffer.from(text) };
  await (await chooser).setFiles(file);
}

async function spreadsheet({ app, page }, visit) {
  await app.open({});
  await app.tap('open-settings');
  await pickSpreadsheet({ app, page }, VAGUE);
  await expect(app.get('import-save')).toBeDisabled();
  await visit('import-questions');
  await app.tap(
    'import-month-first',
    'import-oz',
    'import-price-each',
    'import-save',
    'import-undo',
  );
  await visit('import-undo');
}

// Two walks are compared by what they store, and an import stores the start of a random id.
const fixIds = (app) =>
  app.get('open-settings').evaluate(() => {
    crypto.randomUUID = () => '11111111-1111-4111-8111-111111111111';
  });

const walks = {
  'a spreadsheet': {
    file: VAGUE,
    steps: [
      { before: fixIds },
      ...words(`open-settings import import-month-first import-oz import-price-row import-save
        import-undo confirm`),
    ],
  },
};

module.exports = { pickSpreadsheet, tours: { spreadsheet }, walks };
