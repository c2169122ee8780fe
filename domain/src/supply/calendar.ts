// One event as an iCalendar file (RFC 5545). ical-generator needs crypto.randomUUID, which Hermes lacks.
import { MINUTE, toIso } from '../core/time';

export interface CalendarEvent {
  /** Importing the same id again updates the event. */
  id: string;
  title: string;
  description: string;
  location: string;
  startsAt: string;
  endsAt: string;
  updatedAt: string;
}

/** A line holds 75 bytes: a leading space and 74 of ASCII, or 18 characters of any width. */
const LINE = /[ -~]{19,74}|.{1,18}/gsu;

const utc = (instant: string): string =>
  toIso(Date.parse(instant)).replace(/[-:]|\.\d+/g, '');

function text(name: string, value: string): string {
  const escaped = value
    .replace(/[\\;,]/g, '\\$&')
    .replace(/\r\n?|\n/g, '\\n')
    .replace(/\p{Cc}/gu, ' ');
  return `${name}:${escaped}`.match(LINE)!.join('\r\n ');
}

export function calendarFile(event: CalendarEvent): string {
  return [
    'BEGIN:VCALENDAR',
    'VERSION:2.0',
    'PRODID:-//Electricity Bill//App//ES',
    'BEGIN:VEVENT',
    text('UID', event.id),
    `DTSTAMP:${utc(event.updatedAt)}`,
    `SEQUENCE:${Math.floor(Date.parse(event.updatedAt) / MINUTE)}`,
    `DTSTART:${utc(event.startsAt)}`,
    `DTEND:${utc(event.endsAt)}`,
    text('SUMMARY', event.title),
    text('DESCRIPTION', event.description),
    text('LOCATION', event.location),
    'END:VEVENT',
    'END:VCALENDAR',
    '',
  ].join('\r\n');
}
