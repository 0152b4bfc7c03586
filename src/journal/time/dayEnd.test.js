import { dayJustEnded, dayOf } from './dayEnd';

test.each([
  [0, '00:00', '2027-01-08'],
  [0, '11:59', '2027-01-08'],
  [0, '12:00', null],
  [4, '03:59', null],
  [4, '04:00', '2027-01-08'],
])('when the day ends at %d, the one just ended at %s on the 9th is %s', (hour, time, dayKey) => {
  const now = `2027-01-09T${time}:00.000+00:00`;
  expect(dayJustEnded(now, dayOf(now, hour))).toBe(dayKey);
});
