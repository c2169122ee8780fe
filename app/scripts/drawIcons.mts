// Draws both phones' icons and launch screens from the mark in `web/public/icon.svg` and the theme's colours.
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import sharp from 'sharp';
import { DARK, LIGHT, type Colours } from '../src/theme/tokens.ts';

const APP = join(import.meta.dirname, '..');
const ANDROID = 'android/app/src/main/res';
const IOS = 'ios/ElectricityBill/Images.xcassets';

/** The mark is a bolt on a disc, in a square of this side. */
const SIDE = 32;
const DISC = 'M0,16a16,16 0,1 1,32 0a16,16 0,1 1,-32 0z';
const [, BOLT] = / d="([^"]+)"/.exec(
  readFileSync(join(APP, 'web/public/icon.svg'), 'utf8'),
)!;
const LAUNCH_MARK_POINTS = 96;

type Shape = [path: string, colour: string];

const mark = ({ primary, onPrimary }: Colours): Shape[] => [
  [DISC, primary],
  [BOLT, onPrimary],
];

function write(path: string, content: string | Buffer): void {
  mkdirSync(dirname(join(APP, path)), { recursive: true });
  writeFileSync(join(APP, path), content);
}

/** A negative margin crops the mark's square. */
function writeVector(name: string, dp: number, shapes: Shape[], margin = 0) {
  const viewport = SIDE + 2 * margin;
  const paths = shapes.map(
    ([path, colour]) =>
      `        <path android:fillColor="${colour}" android:pathData="${path}" />`,
  );
  write(
    `${ANDROID}/${name}.xml`,
    `<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="${dp}dp" android:height="${dp}dp"
    android:viewportWidth="${viewport}" android:viewportHeight="${viewport}">
    <group android:translateX="${margin}" android:translateY="${margin}">
${paths.join('\n')}
    </group>
</vector>
`,
  );
}

function writeColours(folder: string, colours: Record<string, string>) {
  const lines = Object.entries(colours).map(
    ([name, value]) => `    <color name="${name}">${value}</color>\n`,
  );
  write(
    `${ANDROID}/${folder}/colors.xml`,
    `<resources>\n${lines.join('')}</resources>\n`,
  );
}

function drawAndroid(): void {
  const bolt: Shape[] = [[BOLT, LIGHT.onPrimary]];
  // Android 7 has no adaptive icons.
  writeVector('mipmap-anydpi/ic_launcher', 48, mark(LIGHT));
  // A launcher shows the middle two thirds of this layer.
  writeVector('drawable/ic_launcher_foreground', 108, bolt, SIDE / 4);
  writeVector('drawable/ic_notification', 24, bolt, -4);
  writeVector('drawable/launch_mark', LAUNCH_MARK_POINTS, mark(LIGHT));
  writeVector('drawable-night/launch_mark', LAUNCH_MARK_POINTS, mark(DARK));
  writeColours('values', {
    page: LIGHT.page,
    primary: LIGHT.primary,
    icon_background: LIGHT.primary,
  });
  writeColours('values-night', { page: DARK.page, primary: DARK.primary });
}

function picture(pixels: number, shapes: Shape[]) {
  const paths = shapes.map(
    ([path, fill]) => `<path d="${path}" fill="${fill}"/>`,
  );
  return sharp(
    Buffer.from(
      `<svg xmlns="http://www.w3.org/2000/svg" width="${pixels}" height="${pixels}" viewBox="0 0 ${SIDE} ${SIDE}">${paths.join('')}</svg>`,
    ),
  );
}

function writeCatalog(set: string, entries: object): void {
  const contents = { ...entries, info: { author: 'xcode', version: 1 } };
  write(
    `${IOS}/${set}/Contents.json`,
    `${JSON.stringify(contents, null, 2)}\n`,
  );
}

async function drawIos(): Promise<void> {
  const icons = [];
  const marks = [];
  const colors = [];
  for (const [theme, colours] of Object.entries({ light: LIGHT, dark: DARK })) {
    const isDark = colours === DARK;
    const entry = {
      idiom: 'universal',
      ...(isDark && {
        appearances: [{ appearance: 'luminosity', value: 'dark' }],
      }),
    };

    // The App Store refuses a light icon with an alpha channel. iOS puts its own ground behind the dark one.
    const icon = isDark
      ? picture(1024, [[BOLT, colours.primary]])
      : picture(1024, [[BOLT, colours.onPrimary]]).flatten({
          background: colours.primary,
        });
    write(
      `${IOS}/AppIcon.appiconset/${theme}.png`,
      await icon.png().toBuffer(),
    );
    icons.push({
      ...entry,
      filename: `${theme}.png`,
      platform: 'ios',
      size: '1024x1024',
    });

    for (const scale of [2, 3]) {
      const filename = `${theme}@${scale}x.png`;
      const image = picture(LAUNCH_MARK_POINTS * scale, mark(colours));
      write(
        `${IOS}/LaunchMark.imageset/${filename}`,
        await image.png().toBuffer(),
      );
      marks.push({ ...entry, filename, scale: `${scale}x` });
    }

    const [red, green, blue] = colours.page
      .match(/\w\w/g)!
      .map(hex => `0x${hex.toUpperCase()}`);
    const components = { red, green, blue, alpha: '1.000' };
    colors.push({ ...entry, color: { 'color-space': 'srgb', components } });
  }
  writeCatalog('AppIcon.appiconset', { images: icons });
  writeCatalog('LaunchMark.imageset', { images: marks });
  writeCatalog('Page.colorset', { colors });
}

drawAndroid();
await drawIos();
