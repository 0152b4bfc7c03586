// What a regular wants to do, each in as few taps as it should take.
const { aDrink } = require('../test/journals');
const { expect, test, TODAY } = require('./app');

const pintsOn = (...days) => ({ drinks: days.map((day) => aDrink(day)) });

test('a half is logged again in two taps', async ({ app }) => {
  const half = { volumeMl: 284, price: 310 };
  await app.open({ drinks: [aDrink('2027-01-02', half)] });
  await app.tap('next-drink', 'recent-drink');
  await expect.poll(app.drinks).toMatchObject([{}, { ...half, dayKey: TODAY }]);
  await expect(app.get('undo')).toBeVisible();
});

test('Today says when the last one was logged', async ({ app }) => {
  await app.open(pintsOn(TODAY), { time: `${TODAY}T21:40:00Z` });
  await app.tap('log-glass');
  await app.shows({ 'today-last': /last at 21:40/ });
});

test('one setting keeps Friday night on Friday', async ({ app }) => {
  await app.open(pintsOn(TODAY), { time: '2027-01-09T01:30:00Z' });
  await app.tap('open-settings', 'setting-day-end');
  await app.enter({ 'day-end': '4' });
  await app.tap('setting-save', 'back', 'log-glass');
  await app.shows({ 'today-count': '2', 'today-last': /last at 01:30/ });
  expect(await app.saved('settings')).toMatchObject({ dayEndsAt: 4 });
});

test('six forgotten pints at another price are one form', async ({ app }) => {
  await app.open({});
  await app.tap('tab-days', 'day-2027-01-02', 'add-drink', ...Array(5).fill('drink-more'));
  await app.enter({ 'drink-price': '6.20' });
  await app.tap('drink-save');
  await expect.poll(app.drinks).toMatchObject(Array(6).fill({ dayKey: '2027-01-02', price: 620 }));
});

test('a drink at 00:10 moves to 23:50 the night before in one form', async ({ app }) => {
  await app.open({}, { time: '2027-01-09T00:10:00Z' });
  await app.tap('log-glass', 'today-last', 'drink-row');
  await expect(app.get('drink-day-next')).toBeDisabled();
  await app.tap('drink-day-prev');
  await app.enter({ 'drink-time': '23:50' });
  await app.tap('drink-save');
  await expect
    .poll(app.drinks)
    .toMatchObject([{ dayKey: TODAY, loggedAt: `${TODAY}T23:50:00.000+00:00` }]);
});
