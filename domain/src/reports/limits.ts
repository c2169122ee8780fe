export const MAX_DESCRIPTION_LENGTH = 500;
export const MAX_PHOTOS = 3;
export const MAX_PHOTO_SIDE = 1600;

/** What a photo is brought down to: 1 MB, however a megabyte is counted. */
export const PHOTO_TARGET_BYTES = 1_000_000;

/** What the server takes. A photo with a side past `MAX_PHOTO_SIDE` is scaled down. */
export const MAX_UPLOAD_BYTES = 1024 * 1024;
export const MAX_UPLOAD_PIXELS = 4096 * 4096;
