import type { Colours } from './tokens';

const READABLE = 4.5;

function channels(colour: string): number[] {
  return [1, 3, 5].map(at => parseInt(colour.slice(at, at + 2), 16));
}

function luminance(colour: string): number {
  const [red = 0, green = 0, blue = 0] = channels(colour).map(channel => {
    const share = channel / 255;
    return share <= 0.04045 ? share / 12.92 : ((share + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

/** WCAG's contrast ratio of two `#rrggbb` colours. */
export function contrast(one: string, other: string): number {
  const ratio = (luminance(one) + 0.05) / (luminance(other) + 0.05);
  return Math.max(ratio, 1 / ratio);
}

function mix(from: string, to: string, share: number): string {
  const target = channels(to);
  const mixed = channels(from).map((channel, at) =>
    Math.round(channel + ((target[at] ?? 0) - channel) * share),
  );
  return `#${mixed.map(channel => channel.toString(16).padStart(2, '0')).join('')}`;
}

/** Makes a company's colour the primary, darkened or lightened just enough to be read. */
export function withCompanyColour(
  base: Colours,
  colour: string,
  dark: boolean,
): Colours {
  const primaryTint = mix(base.bar, colour, dark ? 0.16 : 0.1);
  const grounds = [
    base.page,
    base.card,
    base.onPrimary,
    primaryTint,
    base.goodTint,
    base.warningTint,
    base.dangerTint,
    base.secondaryTint,
  ];
  const isReadable = (shade: string): boolean =>
    grounds.every(ground => contrast(shade, ground) >= READABLE);
  let primary = colour;
  for (let percent = 2; !isReadable(primary) && percent <= 100; percent += 2) {
    primary = mix(colour, dark ? '#ffffff' : '#000000', percent / 100);
  }
  return { ...base, primary, primaryTint };
}
