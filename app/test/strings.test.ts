import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { i18n } from '../src/i18n/language';

const APP = join(__dirname, '../src');
const DOMAIN = join(__dirname, '../../domain/src');

/** Keys made of variables alone. As a template, they would match every key. */
const COMPOSED = /^(use|dailyUse)(Up|Down)$/;

function sourcesIn(folder: string) {
  return readdirSync(folder, { recursive: true, encoding: 'utf8' })
    .filter(file => /(?<!\.test)\.tsx?$/.test(file))
    .map(file => readFileSync(join(folder, file), 'utf8'));
}

const appSources = sourcesIn(APP);
const domainSource = sourcesIn(DOMAIN).join();

const areas = readdirSync(join(APP, 'i18n')).flatMap(file =>
  Object.entries<any>(require(join(APP, 'i18n', file)))
    .filter(
      ([name]) => name.endsWith('Strings') && name.match(/^(?!use|define)/),
    )
    .map(([name, { area }]) => ({
      name,
      es: i18n.getResourceBundle('es', area) as Record<string, string>,
      en: i18n.getResourceBundle('en', area) as Record<string, string>,
    })),
);

function placeholders(text: Record<string, string>) {
  return Object.entries(text)
    .map(([key, words]) => [key, ...(words.match(/{{.*?}}/g) ?? []).sort()])
    .sort();
}

describe.each(areas)('$name', ({ name, es, en }) => {
  it('has every string in both languages, with the same placeholders', () => {
    expect(placeholders(en)).toEqual(placeholders(es));
    expect([...Object.values(es), ...Object.values(en)]).not.toContain('');
  });

  it('has no string that nothing asks for', () => {
    const users = appSources.filter(source => source.includes(name)).join();
    const templates = [...users.matchAll(/\bt\(`([^`]+)`/g)]
      .filter(([, key]) => !/^(\${[^}]*})+$/.test(key))
      .map(([, key]) => new RegExp(`^${key.replace(/\${.*?}/g, '(\\w+)')}$`));
    // A key is written out, is one of the domain's values, or fits a template such as `${name}Help`.
    const isUsed = (key: string) =>
      new RegExp(`['"]${key}['"]`).test(users) ||
      new RegExp(`'${key}'|^  ${key}: \\d`, 'm').test(domainSource) ||
      templates.some(template => template.test(key)) ||
      COMPOSED.test(key);
    const keys = Object.keys(es).map(key => key.replace(/_(one|other)$/, ''));
    expect(keys.filter(key => !isUsed(key))).toEqual([]);
  });
});
