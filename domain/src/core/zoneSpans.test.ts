import { expect, onTestFinished, test } from 'vitest';
import { adoptZoneSpans, HOUR, localTime, toIso } from './time';
import { zoneSpansAround } from './zoneSpans';

const spans = zoneSpansAround(Date.parse('2027-01-06'));

test("the spans change at Santiago's clock changes, and never in Aysén", () => {
  const starts = (zone: string) =>
    spans
      .filter(span => span.timeZone === zone)
      .map(span => `${toIso(span.from).slice(0, 13)} ${span.offset / HOUR}`);
  expect(starts('America/Santiago').slice(5, 7)).toEqual([
    '2027-04-04T03 -4',
    '2027-09-05T04 -3',
  ]);
  expect(starts('America/Coyhaique')).toEqual(['2025-01-01T00 -3']);
});

test("adopted spans go before this device's rules, which serve outside them", () => {
  onTestFinished(() => adoptZoneSpans());
  const [from, until] = [
    Date.parse('2027-07-01T12:00Z'),
    Date.parse('2027-07-02T12:00Z'),
  ];
  adoptZoneSpans([
    { timeZone: 'America/Santiago', from, until, offset: -3 * HOUR },
  ]);
  expect(
    [from, until].map(instant => localTime(instant, 'America/Santiago')),
  ).toEqual(['09:00', '08:00']);
});
