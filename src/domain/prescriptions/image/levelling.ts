import { frameAround, type Frame } from '../recognised';
import { median } from '../rows';
import { paint, sample, WHITE, type Grey } from './grey';

const INK = 140;
const SMALLEST_LETTER = 6;
const FEWEST_LETTERS = 5;
const STEEPEST_DEGREES = 20;
const LARGEST_PAGE = 6_000_000;

/** The boxes of the blots of ink that are shaped like letters. */
function findLetters({ width, height, data }: Grey): Frame[] {
  const unvisited = data.map((level) => Number(level < INK));
  const letters: Frame[] = [];
  for (let seed = unvisited.indexOf(1); seed >= 0; seed = unvisited.indexOf(1, seed)) {
    let [left, right, last] = [width, 0, seed];
    const pending = [seed];
    for (let at = pending.pop(); at !== undefined; at = pending.pop()) {
      if (!unvisited[at]) continue;
      unvisited[at] = 0;
      left = Math.min(left, at % width);
      right = Math.max(right, at % width);
      last = Math.max(last, at);
      pending.push(at - 1, at + 1, at - width, at + width);
    }
    const top = Math.floor(seed / width);
    const [wide, tall] = [right - left + 1, Math.floor(last / width) - top + 1];
    if (tall >= SMALLEST_LETTER && tall < height * 0.9 && wide < tall * 4 && tall < wide * 8) {
      letters.push({ left, top, width: wide, height: tall });
    }
  }
  return letters;
}

/** How tightly the feet of the letters gather into lines, seen along this angle. */
function alignment(letters: Frame[], angle: number, band: number): number {
  const lines = new Map<number, number>();
  for (const { left, top, width, height } of letters) {
    const level = ((top + height) * Math.cos(angle) - (left + width / 2) * Math.sin(angle)) / band;
    const below = Math.floor(level);
    lines.set(below, (lines.get(below) ?? 0) + 1 - (level - below));
    lines.set(below + 1, (lines.get(below + 1) ?? 0) + (level - below));
  }
  return [...lines.values()].reduce((sum, count) => sum + count ** 2, 0);
}

export interface Print {
  /** Radians, clockwise. */
  angle: number;
  letterHeight: number;
}

/** The tilt and size of the print, or null where there is none. */
export function measurePrint(image: Grey): Print | null {
  const letters = findLetters(image);
  const letterHeight = median(letters.map(({ height }) => height));
  if (!letterHeight || letters.length < FEWEST_LETTERS) return null;
  let best = { angle: 0, score: 0 };
  for (let degrees = -STEEPEST_DEGREES; degrees <= STEEPEST_DEGREES; degrees += 0.25) {
    const angle = (degrees * Math.PI) / 180;
    const score = alignment(letters, angle, letterHeight / 3);
    if (score > best.score) best = { angle, score };
  }
  return { angle: best.angle, letterHeight };
}

/** Turns the print level and brings its letters to a height. `toPhoto` leads a box back again. */
export function level(image: Grey, { angle, letterHeight }: Print, wantedHeight: number) {
  const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
  const across = image.width * cos + image.height * Math.abs(sin);
  const down = image.height * cos + image.width * Math.abs(sin);
  const scale = Math.min(wantedHeight / letterHeight, Math.sqrt(LARGEST_PAGE / (across * down)));
  const [width, height] = [Math.ceil(across * scale), Math.ceil(down * scale)];

  const photoX = (x: number, y: number) =>
    ((x - width / 2) * cos - (y - height / 2) * sin) / scale + image.width / 2;
  const photoY = (x: number, y: number) =>
    ((x - width / 2) * sin + (y - height / 2) * cos) / scale + image.height / 2;

  const page = paint(width, height, (x, y) => {
    const fromX = photoX(x, y);
    const fromY = photoY(x, y);
    const inside = fromX >= 0 && fromY >= 0 && fromX < image.width && fromY < image.height;
    return inside ? sample(image, fromX, fromY) : WHITE;
  });

  function toPhoto(box: Frame): Frame {
    const corners = [box.left, box.left + box.width].flatMap((x) =>
      [box.top, box.top + box.height].map((y) => ({
        left: photoX(x, y),
        top: photoY(x, y),
        width: 0,
        height: 0,
      })),
    );
    return frameAround(corners) ?? box;
  }
  return { page, toPhoto };
}
