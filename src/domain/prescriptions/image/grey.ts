/** One byte of brightness for each pixel, row by row. */
export interface Grey {
  width: number;
  height: number;
  data: Uint8ClampedArray;
}

/** Four bytes for each pixel, as a canvas gives them. */
export interface Rgba {
  width: number;
  height: number;
  data: Uint8ClampedArray | Uint8Array;
}

export const WHITE = 255;

type PixelSource = (x: number, y: number) => number;

/** Awaited between batches of work. It can yield to the UI thread, or throw to cancel. */
export type Pause = () => Promise<void> | void;

const ROWS_PER_BATCH = 16;

const createImage = (width: number, height: number): Grey => ({
  width,
  height,
  data: new Uint8ClampedArray(width * height),
});

function fillRow({ width, data }: Grey, y: number, getPixel: PixelSource) {
  for (let x = 0; x < width; x++) data[y * width + x] = getPixel(x, y);
}

export function generateImage(width: number, height: number, getPixel: PixelSource): Grey {
  const image = createImage(width, height);
  for (let y = 0; y < height; y++) fillRow(image, y, getPixel);
  return image;
}

/** `generateImage` for a full-size photo, which has millions of pixels. */
export async function generateImageInBatches(
  width: number,
  height: number,
  pause: Pause,
  getPixel: PixelSource,
): Promise<Grey> {
  const image = createImage(width, height);
  for (let y = 0; y < height; y++) {
    if (y % ROWS_PER_BATCH === 0) await pause();
    fillRow(image, y, getPixel);
  }
  return image;
}

/** Past an edge, the edge repeats. */
export function pixel({ width, height, data }: Grey, x: number, y: number): number {
  const row = Math.max(0, Math.min(height - 1, y));
  return data[row * width + Math.max(0, Math.min(width - 1, x))] ?? WHITE;
}

/** The brightness between pixels. */
export function sample(image: Grey, x: number, y: number): number {
  const left = Math.floor(x);
  const top = Math.floor(y);
  const across = x - left;
  const upper = pixel(image, left, top) * (1 - across) + pixel(image, left + 1, top) * across;
  const lower =
    pixel(image, left, top + 1) * (1 - across) + pixel(image, left + 1, top + 1) * across;
  return upper + (lower - upper) * (y - top);
}

export function toGrey({ width, height, data }: Rgba, pause: Pause): Promise<Grey> {
  return generateImageInBatches(width, height, pause, (x, y) => {
    const at = (y * width + x) * 4;
    return 0.3 * (data[at] ?? 0) + 0.59 * (data[at + 1] ?? 0) + 0.11 * (data[at + 2] ?? 0);
  });
}

export const negative = (image: Grey): Grey => ({
  ...image,
  data: image.data.map((level) => WHITE - level),
});

/** The plainest image file that Tesseract opens: a header, then the bytes. */
export function toPgm({ width, height, data }: Grey): Uint8Array<ArrayBuffer> {
  const header = new TextEncoder().encode(`P5 ${width} ${height} ${WHITE}\n`);
  const file = new Uint8Array(header.length + data.length);
  file.set(header);
  file.set(data, header.length);
  return file;
}
