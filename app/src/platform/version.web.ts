export function appVersion(): string {
  return import.meta.env.APP_VERSION;
}
