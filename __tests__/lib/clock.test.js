import * as fc from 'fast-check';
import { instantOf, shiftDate, wallClockAt } from '@/lib/clock';
import { formatDate, formatTime } from '@/lib/formatDates';
import { deviceLanguage } from '@/lib/i18n';
import { daysAfter, device, wallClock } from '../support/device';

test.each([
  ['Europe/Berlin', '2027-03-28', '02:30', '2027-03-28T01:30Z'],
  ['Europe/Berlin', '2027-03-28', '08:00', '2027-03-28T06:00Z'],
  ['Europe/Berlin', '2027-10-31', '02:30', '2027-10-31T00:30Z'],
  ['America/Santiago', '2027-09-05', '00:00', '2027-09-05T04:00Z'],
  ['America/Havana', '2027-11-07', '00:00', '2027-11-07T04:00Z'],
  ['Asia/Kathmandu', '2027-01-01', '00:00', '2026-12-31T18:15Z'],
])('in %s, %s %s is %s', (zone, date, time, instant) => {
  expect(instantOf(date, time, zone)).toBe(Date.parse(instant));
});

test('in any zone, a date begins exactly when the one before it ends', () => {
  const zone = fc.constantFrom(...Intl.supportedValuesOf('timeZone'));
  fc.assert(
    fc.property(zone, fc.nat(3650), (name, days) => {
      device.zone = name;
      const date = shiftDate('2027-01-01', days);
      const start = instantOf(date, '00:00', name);
      expect(date).toBe(daysAfter('2027-01-01', days));
      expect(wallClock(start).slice(0, 10)).toBe(date);
      expect(wallClockAt(start - 1, name).date).toBe(daysAfter(date, -1));
    }),
    { seed: 1, numRuns: 1000 },
  );
});

test('times follow the device’s 12- or 24-hour form, and dates the reader’s language', () => {
  expect(formatTime('20:05', 'en')).toBe('20:05');
  device.uses24hourClock = false;
  expect(formatTime('20:05', 'en')).toMatch(/^8:05\sPM$/);
  expect(formatTime('00:05', 'ja')).toBe('午前12:05');
  expect(formatDate('2027-01-06', 'de')).toBe('Mittwoch, 6. Januar');
});

test.each([
  [['in-ID'], 'id'],
  [['pt-PT'], 'pt'],
  [['es-419'], 'es'],
  [['zh-Hant-TW'], 'zh'],
  [['th-TH', 'fr-FR'], 'fr'],
  [['th-TH'], 'en'],
])('Language: a device that says %j gets %s', (locales, language) => {
  device.locales = locales;
  expect(deviceLanguage()).toBe(language);
});
