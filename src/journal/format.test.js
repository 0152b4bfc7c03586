import { createFormat } from './format';

test.each([
  ['en-GB', ',', '.', '€1.204,50'],
  ['en-IE', ',', '\u202F', '€1\u202F204,50'],
  ['de-DE', '.', ',', '1,204.50\u00A0€'],
  ['de-DE', ',', '.', '1.204,50\u00A0€'],
])(
  'a phone in %s whose marks are "%s" and "%s" shows %s',
  (languageTag, decimalMark, groupMark, text) => {
    expect(createFormat({ languageTag, decimalMark, groupMark }).money(120450, 'EUR')).toBe(text);
  },
);

test.each([
  ['00:30', '12:30 am'],
  ['09:05', '9:05 am'],
  ['12:00', '12:00 pm'],
  ['21:40', '9:40 pm'],
])('%s in Bangkok reads the same anywhere, or as %s on a 12-hour phone', (time, twelveHour) => {
  const shown = (uses24HourClock) =>
    createFormat({ languageTag: 'en-US', uses24HourClock }).time(`2027-01-08T${time}:00.000+07:00`);
  expect([shown(true), shown(false)]).toEqual([time, twelveHour]);
});
