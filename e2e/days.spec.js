// A day's drinks.
const { aDrink } = require('../test/journals');
const { expect, test, TODAY } = require('./app');
const { dragWithMouse, swipe } = require('./gestures');

test('a drink is added to a past day, edited, and swiped away', async ({ app }) => {
  await app.open({});
  await app.tap('tab-days');
  await expect(app.get('day-2027-01-09')).toBeDisabled();
  await app.tap('day-2027-01-07', 'add-drink', 'drink-save');
  await app.shows({ 'drink-row': /21:00.*£5\.50.*568 ml · 5%/ });
  await app.tap('drink-row');
  await app.enter({ 'drink-time': '9:30 pm', 'drink-price': '6' });
  await app.tap('drink-save');
  await app.shows({ 'drink-row': /21:30.*£6\.00/ });
  await app.tap('back');
  await expect(app.get('dot-2027-01-07')).toBeVisible();
  await app.tap('tab-today');
  await app.shows({ 'week-count': '1', 'week-spend': '£6.00', 'week-quiet': '3' });

  await app.tap('tab-days', 'day-2027-01-07');
  await swipe(app.get('drink-row'), -120);
  await app.tap('drink-delete', 'confirm', 'back');
  await expect(app.get('day-2027-01-07')).toBeVisible();
  await expect(app.get('dot-2027-01-07')).toHaveCount(0);
  expect(await app.drinks()).toEqual([]);
});

test("a change of currency that is taken back leaves a drink's price alone", async ({ app }) => {
  await app.open({ drinks: [aDrink('2027-01-06', { price: 720 }), aDrink('2027-01-07')] });
  await app.tap('tab-days', 'day-2027-01-06', 'drink-row');
  await app.enter({ 'drink-currency': 'EUR' });
  await expect(app.get('drink-price')).toHaveValue('');
  await app.enter({ 'drink-currency': 'GBP' });
  await expect(app.get('drink-price')).toHaveValue('7.20');
});

test('a short swipe, a swipe back and a press each leave a drink as it was', async ({
  app,
  page,
}) => {
  await app.open({ drinks: [aDrink(TODAY)] });
  await app.tap('tab-days', `day-${TODAY}`);
  const [row, deleteButton] = [app.get('drink-row'), app.get('drink-delete')];
  const cover = row.locator('..');
  await swipe(row, -35);
  await expect(deleteButton).toHaveCount(0);

  for (const putBack of [() => swipe(cover, 120), () => cover.tap()]) {
    await swipe(row, -120);
    await deleteButton.tap({ trial: true });
    await putBack();
    await expect(deleteButton).toHaveCount(0);
    await expect.poll(async () => (await row.boundingBox()).x).toBeGreaterThan(0);
  }
  await expect(page.getByRole('dialog')).toHaveCount(0);
  expect(await app.drinks()).toHaveLength(1);
});

test('a drag with a mouse turns a month and reveals Delete, and opens nothing', async ({ app }) => {
  await app.open({ drinks: [aDrink('2026-12-10')] });
  await app.tap('tab-days');
  await dragWithMouse(app.get('day-2027-01-06'), 120);
  await app.shows({ 'month-title': 'December 2026' });
  await app.get('day-2026-12-10').click();
  await dragWithMouse(app.get('drink-row'), -120);
  await app.get('drink-delete').click();
  await app.get('confirm').click();
  await expect.poll(app.drinks).toEqual([]);
});

test('a long day mounts only some rows, and keeps Add a drink in sight', async ({ app }) => {
  await app.open({ drinks: Array.from({ length: 600 }, () => aDrink(TODAY)) });
  await app.tap('today-last');
  await expect(app.get('add-drink')).toBeInViewport({ ratio: 1 });
  expect(await app.get('drink-row').count()).toBeLessThan(300);
});

test('a drink added at the end of a long day comes into view', async ({ app }) => {
  await app.open({ drinks: Array.from({ length: 25 }, () => aDrink(TODAY)) });
  await app.tap('today-last', 'add-drink');
  await app.enter({ 'drink-count': '21' });
  await app.tap('drink-fewer', 'drink-save');
  await expect(app.get('drink-row').nth(25)).toBeInViewport({ ratio: 0.9 });
  expect(await app.drinks()).toHaveLength(45);
});

test('a sheet is dragged away by its title, unless it holds typed text', async ({ app, page }) => {
  await app.open({});
  const title = page.getByRole('heading', { name: 'Add a drink' });
  await app.tap('tab-days', `day-${TODAY}`, 'add-drink');
  await swipe(title, 0, 200);
  await expect(page.getByTestId('drink-save')).toHaveCount(0);

  await app.tap('add-drink');
  await app.enter({ 'drink-price': '7' });
  await swipe(title, 0, 200);
  await app.tap('cancel', 'drink-save');
  await expect.poll(app.drinks).toMatchObject([{ price: 700 }]);
});

test.describe('on an American phone', () => {
  test.use({ locale: 'en-US' });

  test('times are on the 12-hour clock, with a button for am and pm', async ({ app }) => {
    await app.open({});
    await app.tap('log-glass');
    await app.shows({ 'today-last': /last at 8:00 pm/ });
    await app.tap('today-last', 'drink-row');
    await app.enter({ 'drink-time': '730' });
    await app.tap('drink-time-half', 'drink-save');
    await app.shows({ 'drink-row': /7:30 am/ });
  });
});
