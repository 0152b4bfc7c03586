import { aDrink, UK_SETTINGS } from '../../../test/journals';
import { aJournal, british, fillIn, submit } from '../../../test/rules';
import { regionPreset } from '../settings/regions';
import { startingSettings } from '../settings/startingSettings';
import { setupForm } from './setupForm';

const [THAILAND, HOME] = [{ region: 'TH' }, { region: 'UK_IE' }];

const firstSetup = (home) =>
  setupForm(aJournal({ settings: startingSettings(home) }), {
    format: british,
    isFirstSetup: true,
  });

/** The settings after Setup has been opened, changed and saved. */
function afterSetup(settings, ...steps) {
  const journal = aJournal({ settings });
  const { result, errors } = submit(setupForm(journal, { format: british }), ...steps);
  expect(errors).toBeUndefined();
  return { ...journal.settings, ...result };
}

test('a price typed before the region is chosen stays, and the first region is not remembered', () => {
  expect(submit(firstSetup({ country: 'US' }), { price: '5.50' }, HOME).result).toEqual(
    UK_SETTINGS,
  );
});

test("going back to an Irish phone's region brings back its euros and its price", () => {
  const form = firstSetup({ country: 'IE', currency: 'EUR' });
  expect(fillIn(form, { price: '6' }, THAILAND, HOME)).toMatchObject({
    price: '6',
    currency: 'EUR',
  });
});

describe("a Dubliner's usual drink", () => {
  const DUBLIN = {
    usualPriceMinor: 620,
    logCurrency: 'EUR',
    defaultVolumeMl: 330,
    defaultAbvPct: 4.3,
    volumeUnit: 'oz',
    alcoholMeasure: 'standard',
  };

  test('comes back whole in the same form', () => {
    expect(afterSetup(DUBLIN, THAILAND, HOME)).toEqual({ ...UK_SETTINGS, ...DUBLIN });
  });

  test('comes back whole after a trip, and so does the one from the trip', () => {
    const abroad = afterSetup(DUBLIN, THAILAND, { price: '120' }, { size: '320' });
    expect(abroad).toMatchObject({
      defaultAbvPct: 5,
      volumeUnit: 'ml',
      usualByRegion: { UK_IE: DUBLIN },
    });
    const home = afterSetup(abroad, HOME);
    expect(home).toMatchObject(DUBLIN);
    expect(afterSetup(home, THAILAND)).toEqual(abroad);
  });

  test.each([
    ['', {}, []],
    [', on a second trip', { TH: { ...regionPreset('TH'), usualPriceMinor: 9000 } }, []],
    [', in its currency', {}, [{ currency: 'THB' }]],
  ])('does not take a price that was typed for the next region%s', (_, usualByRegion, steps) => {
    expect(
      afterSetup({ ...DUBLIN, usualByRegion }, ...steps, { price: '120' }, THAILAND),
    ).toMatchObject({
      usualPriceMinor: 12000,
      usualByRegion: { UK_IE: DUBLIN },
    });
  });

  test('is kept apart from that of another region with euros', () => {
    const inSpain = afterSetup(DUBLIN, { region: 'EU' }, { price: '3' });
    expect(afterSetup(inSpain, HOME)).toMatchObject({
      ...DUBLIN,
      usualByRegion: { EU: { usualPriceMinor: 300 } },
    });
  });

  test('is remembered as it was saved if it is left half typed', () => {
    const abroad = afterSetup(DUBLIN, { size: '' }, THAILAND, { price: '120' });
    expect(abroad.usualByRegion).toEqual({ UK_IE: DUBLIN });
  });
});

test('a change of unit keeps the size, whether it was stored or typed', () => {
  const OUNCES = { volumeUnit: 'oz' };
  expect(fillIn(setupForm(aJournal(), { format: british }), OUNCES).size).toBe('19.2');
  expect(afterSetup({}, OUNCES).defaultVolumeMl).toBe(568);
  expect(afterSetup({}, { size: '330' }, OUNCES).defaultVolumeMl).toBe(330);
});

test('a later change of region leaves the week alone', () => {
  expect(afterSetup({}, { region: 'US' }, { price: '7' }).weekStart).toBe('mon');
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
  const journal = aJournal({ drinks, settings: { ...THAILAND, ...regionPreset('TH') } });
  expect(fillIn(setupForm(journal, { format: british }), HOME).price).toBe('5.50');
});
