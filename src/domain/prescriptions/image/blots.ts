import type { Frame } from '../recognised';
import { WHITE, type Grey } from './grey';

/** Ink that hangs together: a letter, a full stop, or the whole grid of a table. */
interface Blot extends Frame {
  pixels: number[];
}

const INK = 150;
const FAINT_INK = 215;

export function findBlots({ width, data }: Grey, darkerThan = INK): Blot[] {
  const unvisited = data.map((level) => Number(level < darkerThan));
  const blots: Blot[] = [];
  for (let seed = unvisited.indexOf(1); seed >= 0; seed = unvisited.indexOf(1, seed)) {
    let [left, right, last] = [width, 0, seed];
    const pixels: number[] = [];
    const pending = [seed];
    for (let at = pending.pop(); at !== undefined; at = pending.pop()) {
      if (!unvisited[at]) continue;
      unvisited[at] = 0;
      pixels.push(at);
      left = Math.min(left, at % width);
      right = Math.max(right, at % width);
      last = Math.max(last, at);
      pending.push(at - 1, at + 1, at - width, at + width);
    }
    const top = Math.floor(seed / width);
    const height = Math.floor(last / width) - top + 1;
    blots.push({ left, top, width: right - left + 1, height, pixels });
  }
  return blots;
}

/** Rules, grids and the paper's edge are long and thin, and get read as letters if left in. */
export function withoutRules(page: Grey, letterHeight: number): Grey {
  const data = page.data.slice();
  for (const { width, height, pixels } of findBlots(page, FAINT_INK)) {
    const length = Math.max(width, height);
    const thin = pixels.length < Math.max(length * letterHeight * 0.25, width * height * 0.18);
    if (length > letterHeight * 6 && thin) for (const at of pixels) data[at] = WHITE;
  }
  return { ...page, data };
}
