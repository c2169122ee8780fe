// Dates are always spelled out: a notice may be read days after "today" or "tomorrow" was true.
import {
  formatDate,
  formatDuration,
  formatPeriod,
  formatWeekday,
} from '../core/dateWords';
import type { Language } from '../core/text';
import { localDate, localTime, type TimeZone } from '../core/time';
import type { CutHours, FactsByKind, NoticeKind } from './facts';

export interface Voice {
  language: Language;
  timeZone: TimeZone;
  sentAt: number;
}

/** A headline, then sentences. Whatever is not text is left out. */
export type Phrases = [string, ...(string | false | null | undefined)[]];

export type Phrasebook = {
  [Kind in NoticeKind]: (facts: FactsByKind[Kind], voice: Voice) => Phrases;
};

/** `martes 17 feb a las 18:05`. */
export function moment(instant: number, { language, timeZone }: Voice): string {
  const day = formatWeekday(localDate(instant, timeZone), language);
  const at = language === 'es' ? 'a las' : 'at';
  return `${day} ${at} ${localTime(instant, timeZone)}`;
}

/** The length is given too, since across a clock change it does not follow from the hours. */
export function hours({ startsAt, endsAt }: CutHours, voice: Voice): string {
  const { language, timeZone } = voice;
  const date = localDate(startsAt, timeZone);
  const length = `(${formatDuration(endsAt - startsAt)})`;
  if (date !== localDate(endsAt, timeZone)) {
    const until = language === 'es' ? 'hasta el' : 'until';
    return `${moment(startsAt, voice)} ${until} ${moment(endsAt, voice)} ${length}`;
  }
  const span = `${localTime(startsAt, timeZone)}–${localTime(endsAt, timeZone)}`;
  return `${formatWeekday(date, language)}, ${span} ${length}`;
}

export const day = (date: string, { language }: Voice): string =>
  formatDate(date, language);

export const month = (period: string, { language }: Voice): string =>
  formatPeriod(period, language);

/** The estimate in words, if it still lay ahead when the notice was sent. */
export function estimateAhead(
  estimatedRestore: number | null | undefined,
  voice: Voice,
): string | undefined {
  return estimatedRestore && estimatedRestore > voice.sentAt
    ? moment(estimatedRestore, voice)
    : undefined;
}
