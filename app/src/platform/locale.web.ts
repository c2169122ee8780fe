export function phoneLocale(): string {
  return navigator.language;
}

export function declareLanguage(tag: string): void {
  document.documentElement.lang = tag;
}
