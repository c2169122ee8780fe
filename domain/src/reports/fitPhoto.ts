import { MAX_PHOTO_SIDE, PHOTO_TARGET_BYTES } from './limits';

export interface Encoding {
  /** The longer side at most, in pixels. A smaller picture is not enlarged. */
  side: number;
  /** JPEG quality, from 0 to 100. */
  quality: number;
}

/** A usual photo fits at the first. Even pure noise fits at the last. */
const ENCODINGS: Encoding[] = [
  { side: MAX_PHOTO_SIDE, quality: 75 },
  { side: MAX_PHOTO_SIDE, quality: 50 },
  { side: 1200, quality: 50 },
  { side: 800, quality: 40 },
];

/** The best JPEG that `encode` can make within the limits. */
export async function fitPhoto<Jpeg extends { size: number }>(
  encode: (encoding: Encoding) => Promise<Jpeg>,
): Promise<Jpeg> {
  for (const encoding of ENCODINGS) {
    const jpeg = await encode(encoding);
    if (jpeg.size <= PHOTO_TARGET_BYTES) return jpeg;
  }
  throw new Error('The photo cannot be brought within the size limit.');
}

export interface Dimensions {
  width: number;
  height: number;
}

/** The same shape with no side longer than `side`. */
export function scaleDown(
  { width, height }: Dimensions,
  side: number,
): Dimensions {
  const scale = Math.min(1, side / Math.max(width, height));
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}
