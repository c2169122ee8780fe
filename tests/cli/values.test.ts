import { formatPesos } from '@electricity-bill/domain/core/numbers';
import {
  readDate,
  readInstant,
  readMonth,
} from '@electricity-bill/server/cli/reading/dates';
import { readNumber } from '@electricity-bill/server/cli/reading/numbers';
import fc from 'fast-check';
import { expect, test } from 'vitest';

test.each([
  ['$ 122.060', 'whole', 122060],
  ['122,060', 'whole', 122060],
  ['$708.000.-', 'whole', 708000],
  ['122.060,00', 'whole', 122060],
  ['(5.045)', 'whole', -5045],
  ['$ −5.045', 'whole', -5045],
  ['220,5 kWh', 'decimal', 220.5],
  ['1.234,5', 'decimal', 1234.5],
  ['1,234.5', 'decimal', 1234.5],
  ['0.125', 'decimal', 0.125],
  ['-33.456', 'degrees', -33.456],
  ['-33,456', 'degrees', -33.456],
] as const)('%s, as a %s number, is %d', (cell, type, value) => {
  expect(readNumber(cell, type)).toBe(value);
});

test.each([
  ['708,5', 'whole'],
  ['12.34.5', 'decimal'],
  ['1e3', 'decimal'],
  ['$', 'whole'],
  ['-33.456.789', 'degrees'],
] as const)('%s is no %s number', (cell, type) => {
  expect(() => readNumber(cell, type)).toThrow('is not');
});

test('any amount reads back as the app writes it', () => {
  fc.assert(
    fc.property(fc.integer(), n => readNumber(formatPesos(n), 'whole') === n),
    { seed: 1 },
  );
});

test.each([
  '17-02-2026',
  '17/2/2026',
  '17.02.2026 0:00',
  '2026/02/17',
  '20260217',
  '2026-02-17T00:00:00',
  '17-feb-26',
  '17 de Febrero de 2026',
  'Feb 17, 2026',
])('%s is 17 February', cell => {
  expect(readDate(cell)).toBe('2026-02-17');
});

test.each([
  ['02/17/2026', '--dates mdy'],
  ['01/02/2026', '--dates dmy'],
  ['17-02-26', 'full year'],
  ['46070', 'full year'],
  ['30-02-2026', 'calendar'],
])('the date %s is refused', (cell, message) => {
  expect(() => readDate(cell)).toThrow(message);
});

test.each([
  '2026-01',
  '1/2026',
  '202601',
  'ene-26',
  'Enero 2026',
  '01-01-2026',
])('%s is January', cell => expect(readMonth(cell)).toBe('2026-01'));

test.each([
  ['20-07-2026 18:30', undefined, '2026-07-20T22:30:00.000Z'],
  ['20-01-2026 6:30:15 p. m.', undefined, '2026-01-20T21:30:15.000Z'],
  ['20-07-2026 18:30', 'America/Punta_Arenas', '2026-07-20T21:30:00.000Z'],
  [
    '2026-07-20T18:30:00.25-04:00',
    'Pacific/Easter',
    '2026-07-20T22:30:00.250Z',
  ],
  ['2026-07-20 18:30:00+00', undefined, '2026-07-20T18:30:00.000Z'],
] as const)('%s in %s is %s', (cell, timeZone, instant) => {
  expect(readInstant(cell, { timeZone })).toBe(instant);
});

test('an instant needs a real time of day', () => {
  expect(() => readInstant('20-07-2026')).toThrow('needs a time');
  expect(() => readInstant('20-07-2026 25:00')).toThrow('time of day');
});
