import { readdirSync, readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import subsetFont from 'subset-font';
import type { Plugin } from 'vite';

const { resolve } = createRequire(import.meta.url);
const ICONS = '@react-native-vector-icons/material-design-icons';
const GLYPH_MAP = resolve(`${ICONS}/glyphmaps/MaterialDesignIcons.json`);
const FONT = resolve(`${ICONS}/fonts/MaterialDesignIcons.ttf`);

/** Unused, since the font is in the page. Its `require` would keep all of react-native-web in the build. */
const FONT_LOOKUP = /vector-icons\/common\/.*\/asset-registry\.js$/;

function glyphsNamedIn(folder: string): Record<string, number> {
  const quoted = new Set(
    readdirSync(folder, { recursive: true, encoding: 'utf8' })
      .filter(file => /\.tsx?$/.test(file))
      .flatMap(
        file =>
          readFileSync(join(folder, file), 'utf8').match(
            /(?<=['"])[a-z\d-]+(?=['"])/g,
          ) ?? [],
      ),
  );
  const all: Record<string, number> = JSON.parse(
    readFileSync(GLYPH_MAP, 'utf8'),
  );
  return Object.fromEntries(
    Object.entries(all).filter(([name]) => quoted.has(name)),
  );
}

/** Cuts the icon font and its name table down to the names quoted in the source. */
export function iconSubset(sourceFolder: string): Plugin {
  let glyphs: Record<string, number>;
  return {
    name: 'icon-subset',
    enforce: 'pre',
    buildStart() {
      glyphs = glyphsNamedIn(sourceFolder);
    },
    load: {
      filter: { id: [/MaterialDesignIcons\.json$/, FONT_LOOKUP] },
      handler: id =>
        FONT_LOOKUP.test(id)
          ? 'export const getAssetByID = undefined;'
          : JSON.stringify(glyphs),
    },
    async transformIndexHtml() {
      const font = await subsetFont(
        readFileSync(FONT),
        String.fromCodePoint(...Object.values(glyphs)),
        { targetFormat: 'woff2' },
      );
      const source = `url(data:font/woff2;base64,${font.toString('base64')})`;
      return [
        {
          tag: 'style',
          injectTo: 'head',
          children: `@font-face{font-family:MaterialDesignIcons;src:${source}}`,
        },
      ];
    },
  };
}
