import { aDrink } from '../../../test/journals';
import { aJournal, british, fillIn, submit } from '../../../test/rules';
import { regionDefaults } from '../settings/regions';
import { startingSettings } from '../settings/startingSettings';
import { setupForm } from './settingsForms';

const [THAILAND, HOME] = [{ region: 'TH' }, { region: 'UK_IE' }];

const firstSetup = (home) =>
  setupForm(aJournal({ settings: startingSettings(home) }), {
    format: british,
    isFirstSetup: true,
  });

test('a price typed before the region is chosen stays', () => {
  expect(fillIn(firstSetup({ country: 'US' }), { price: '5.50' }, HOME)).toMatchObject({
    price: '5.50',
    currency: 'GBP',
    displayCurrency: 'GBP',
    weekStart: 'mon',
  });
});

test("going back to an Irish phone's region brings back its euros and its price", () => {
  const form = firstSetup({ country: 'IE', currency: 'EUR' });
  expect(fillIn(form, { price: '6' }, THAILAND, HOME)).toMatchObject({
    price: '6',
    currency: 'EUR',
  });
});

test('going back to the first region brings back all that the form opened with', () => {
  const journal = aJournal({
    settings: { defaultVolumeMl: 440, volumeUnit: 'oz', alcoholMeasure: 'standard' },
  });
  expect(submit(setupForm(journal, { format: british }), THAILAND, HOME).result).toEqual(
    journal.settings,
  );
});

test('another region asks for a price, and leaves the display currency alone', () => {
  const form = () => setupForm(aJournal(), { format: british });
  expect(submit(form(), THAILAND).errors).toEqual({ price: 'Enter a price in THB.' });
  expect(submit(form(), THAILAND, { price: '120' }).result).toMatchObject({
    usualPriceMinor: 12000,
    logCurrency: 'THB',
    displayCurrency: 'GBP',
    defaultVolumeMl: 620,
  });
});

test('coming home, one airport pint does not become the usual price', () => {
  const drinks = [550, 550, 920].map((price, index) => aDrink(`2027-01-0${index + 1}`, { price }));
  const journal = aJournal({ drinks, settings: regionDefaults('TH', {}) });
  expect(fillIn(setupForm(journal, { format: british }), HOME).price).toBe('5.50');
});
