// Options that several commands take.
import { TIME_ZONES } from '@electricity-bill/domain/core/time';
import { Option } from 'commander';

/** The parser of an option that may be repeated. */
export function collect(value: string, earlier: string[] = []): string[] {
  return [...earlier, value];
}

export function datesOption(): Option {
  return new Option(
    '--dates <order>',
    'day or month first, where 01/02/2026 could be either',
  ).choices(['dmy', 'mdy']);
}

export function timeZoneOption(): Option {
  return new Option(
    '--time-zone <zone>',
    'the zone of times with no offset; Santiago unless given',
  ).choices(TIME_ZONES);
}
