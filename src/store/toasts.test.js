import { aDrink } from '../../test/journals';
import { FAILS } from '../../test/memoryStorage';
import { british } from '../../test/rules';
import { openStore, pass, settle, withFakeTime } from '../../test/stores';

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

test('a long message stays for longer than a short one', async () => {
  app.storage.plan('setItem', FAILS);
  await app.deleteDrink(drink.id);
  await pass(7000);
  expect(app.state().toast).toBeNull();

  app.files.pickText.mockResolvedValueOnce('date,time,mood,note\n2025-01-01,20:00,good,');
  await app.offerImport(british);
  await pass(7000);
  expect(app.state().toast.text).toMatch(/no column of drinks/);
});
