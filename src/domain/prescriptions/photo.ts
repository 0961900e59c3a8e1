import { Refusal } from '../refusal';

/** A stored photo is at most this many pixels long, which keeps the small print of a page legible. */
export const PHOTO_SIDE = 2000;
export const PHOTO_QUALITY = 0.85;

const PHOTO_LIMIT_BYTES = 50 * 1024 * 1024;

export interface Size {
  width: number;
  height: number;
}

export function refuseIfTooLarge(bytes: number) {
  if (bytes > PHOTO_LIMIT_BYTES) {
    throw new Refusal('A photo can be up to 50 MB. Choose a smaller one.');
  }
}

/** The size to store a photo at. It is never enlarged. */
export function storedSize({ width, height }: Size): Size {
  const scale = Math.min(1, PHOTO_SIDE / Math.max(width, height));
  const scaled = (side: number) => Math.max(1, Math.round(side * scale));
  return { width: scaled(width), height: scaled(height) };
}

/** Drawn afresh from its pixels, so it is upright and holds no location or camera data. */
export interface Photo extends Size {
  jpeg: Uint8Array;
}
