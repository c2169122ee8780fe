import { useTranslation } from 'react-i18next';
import { i18n } from './language';

/** `days_one` and `days_other` are asked for as `days`, with a `count`. */
type Asked<Key> = Key extends `${infer Stem}_${'zero' | 'one' | 'other'}`
  ? Stem
  : Key;

export type Translate<Key extends string> = (
  key: Key,
  values?: Record<string, string | number>,
) => string;

export interface Strings<Key extends string> {
  area: string;
  /** For code outside React. Components call `useStrings`, which follows a change of language. */
  t: Translate<Key>;
}

/** Registers an area's text when its file loads. The English must have every Spanish key. */
export function defineStrings<Key extends string>(
  area: string,
  text: { es: Record<Key, string>; en: Record<NoInfer<Key>, string> },
): Strings<Asked<Key>> {
  i18n.addResourceBundle('es', area, text.es);
  i18n.addResourceBundle('en', area, text.en);
  return { area, t: i18n.getFixedT(null, area) as Translate<string> };
}

export function useStrings<Key extends string>({
  area,
}: Strings<Key>): Translate<Key> {
  return useTranslation(area, { i18n, useSuspense: false })
    .t as Translate<string>;
}
