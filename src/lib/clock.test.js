import { phone } from '../../test/phone';
import { clock } from './clock';

test.each([
  ['Europe/London', '2026-10-09T23:30:00Z', '2026-10-10T00:30:00.000+01:00'],
  ['Asia/Bangkok', '2026-10-09T18:30:00Z', '2026-10-10T01:30:00.000+07:00'],
  ['America/St_Johns', '2027-01-01T02:00:59Z', '2026-12-31T22:30:59.000-03:30'],
])("the time is the phone's, in %s, whatever zone Date is in", (timeZone, instant, timestamp) => {
  jest.useFakeTimers({ now: new Date(instant) });
  phone.timeZone = timeZone;
  expect(clock.now()).toBe(timestamp);
});

test('a zone that Intl refuses still gives the right instant', () => {
  phone.timeZone = 'Not/Listed';
  expect(Date.parse(clock.now())).toBe(Date.now());
});
