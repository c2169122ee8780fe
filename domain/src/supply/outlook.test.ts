import { describe, expect, test } from 'vitest';
import { HOUR, MINUTE, toIso } from '../core/time';
import { calendarFile } from './calendar';
import { outlookOf } from './outlook';
import { downtimeOfPeriod, totalDowntime } from './past';

const noon = Date.parse('2027-01-06T12:00:00-03:00');
const at = (hours: number) => toIso(noon + hours * HOUR);
const common = {
  id: 'a',
  urgent: false,
  moved: false,
  customersAffected: 1,
  updatedAt: at(0),
};
const cut = {
  ...common,
  kind: 'scheduledCut',
  startsAt: at(2),
  endsAt: at(4),
} as const;
const fault = {
  ...common,
  kind: 'fault',
  stage: 'confirmed',
  startsAt: at(-1),
} as const;
const restored = { ...fault, restoredAt: at(0) };

test.each([
  ['nothing known', [], false, 1, 'normal'],
  ['nothing known, over an hour ago', [], false, 1.01, 'unknown'],
  ['a report and no fault', [], true, 0, 'reported'],
  ['a report after a restoration', [restored], true, 0, 'reported'],
  ['a report before a cut', [cut], true, 0, 'reported'],
  ['a report during a fault', [fault], true, 0, 'fault'],
  ['a cut that starts with no network', [cut], false, 2, 'cutUnderWay'],
  ['a cut that lapses with no network', [cut], false, 10, 'unknown'],
  ['a restoration, a day on with no network', [restored], false, 24, 'unknown'],
  ['a fault, a week on with no network', [fault], false, 168, 'fault'],
])('%s', (_name, interruptions, reported, hoursLater, answer) => {
  expect(
    outlookOf(
      { interruptions, checkedAt: at(0) },
      reported,
      noon + hoursLater * HOUR,
    ).answer,
  ).toBe(answer);
});

describe('downtime', () => {
  const past = (startsAt: string, minutes?: number) => ({
    id: startsAt,
    kind: 'fault' as const,
    startsAt: `${startsAt}:00-03:00`,
    minutes,
  });

  test('overlaps count once, and an unconfirmed end adds no time', () => {
    const all = [
      past('2027-01-05T10:30', 60),
      past('2027-01-05T10:00', 60),
      past('2027-01-05T10:10', 5),
      past('2027-01-02T09:00'),
    ];
    expect(totalDowntime(all)).toEqual({ count: 4, length: 90 * MINUTE });
  });

  test('one across a reading day is shared between the two bills', () => {
    const all = [past('2026-12-29T23:00', 180), past('2026-12-29T08:00', 10)];
    expect(
      downtimeOfPeriod(all, '2026-11-29', '2026-12-29', 'America/Santiago'),
    ).toEqual({ count: 2, length: 70 * MINUTE });
    expect(
      downtimeOfPeriod(all, '2026-12-29', '2027-01-29', 'America/Santiago'),
    ).toEqual({ count: 1, length: 2 * HOUR });
  });
});

test("a calendar file keeps people's text as text, in lines of at most 75 bytes", () => {
  const file = calendarFile({
    ...cut,
    title: 'Corte: Casa, sur; \\',
    description: `Poda\r\nEND:VEVENT\r${'😀'.repeat(40)}${'x'.repeat(100)}`,
    location: 'Ñuñoa',
  });
  expect(
    Math.max(...file.split('\r\n').map(line => Buffer.byteLength(line))),
  ).toBeLessThanOrEqual(75);
  const lines = file.replaceAll('\r\n ', '').split('\r\n');
  expect(lines).toContain('SUMMARY:Corte: Casa\\, sur\\; \\\\');
  expect(lines).toContain(
    `DESCRIPTION:Poda\\nEND:VEVENT\\n${'😀'.repeat(40)}${'x'.repeat(100)}`,
  );
  expect(lines).toContain('DTSTART:20270106T170000Z');
  expect(lines.filter(line => line === 'END:VEVENT')).toHaveLength(1);
});
