import { aDrink } from '../../test/journals';
import { FAILS } from '../../test/memoryStorage';
import { openStore, settle, withFakeTime } from '../../test/stores';

withFakeTime();

const drink = aDrink('2027-01-05');

let app;
beforeEach(async () => {
  app = await openStore({ drinks: [drink] });
});

test('an error stays through other actions, and goes once the same one succeeds', async () => {
  app.storage.plan('setItem', FAILS);
  await app.deleteDrink(drink.id);
  await app.saveSettings({ weekStart: 'sun' });
  expect(app.state().toast.text).toMatch(/Couldn't delete that drink.*out of space/);
  await app.deleteDrink(drink.id);
  expect(app.state().toast).toBeNull();
  expect(app.reportError).not.toHaveBeenCalled();
});

test("a tap that was already under way does not take down the last one's error", async () => {
  app.storage.plan('setItem', FAILS);
  app.logDrink();
  app.logDrink();
  await settle();
  expect(app.state().toast.text).toMatch(/isn't logged/);
  app.dismissToast();
  expect(app.state().toast).toBeNull();
});

test('a fault in the code is reported, and not blamed on a full phone', async () => {
  expect(await app.editDrink(drink.id, { price: -1 })).toBe(false);
  expect(app.errors()).toEqual(["Couldn't save that drink, so nothing has changed."]);
  expect(app.reportError).toHaveBeenCalledWith(expect.any(Error));
});
