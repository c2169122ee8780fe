import { getLocales } from 'react-native-localize';

/** The phone's first language, such as `es-CL`. */
export function phoneLocale(): string {
  return getLocales()[0]?.languageTag ?? '';
}

/** A phone's screen reader picks its own voice. */
export function declareLanguage(_tag: string): void {}
