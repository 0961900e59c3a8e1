import { frameAround, type Frame } from '../recognised';
import { median } from '../rows';
import { findBlots } from './blots';
import { generateImageInBatches, sample, WHITE, type Grey, type Pause } from './grey';

const SMALLEST_LETTER = 6;
const FEWEST_LETTERS = 5;
const STEEPEST_DEGREES = 20;
const LARGEST_PAGE = 6_000_000;

const isLetter = ({ width, height }: Frame) =>
  height >= SMALLEST_LETTER && width < height * 4 && height < width * 8;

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
  const letters = findBlots(image).filter(isLetter);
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
export async function deskewImage(
  image: Grey,
  { angle, letterHeight }: Print,
  targetHeight: number,
  pause: Pause,
) {
  const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
  const across = image.width * cos + image.height * Math.abs(sin);
  const down = image.height * cos + image.width * Math.abs(sin);
  const scale = Math.min(targetHeight / letterHeight, Math.sqrt(LARGEST_PAGE / (across * down)));
  const [width, height] = [Math.ceil(across * scale), Math.ceil(down * scale)];

  const photoX = (x: number, y: number) =>
    ((x - width / 2) * cos - (y - height / 2) * sin) / scale + image.width / 2;
  const photoY = (x: number, y: number) =>
    ((x - width / 2) * sin + (y - height / 2) * cos) / scale + image.height / 2;

  const page = await generateImageInBatches(width, height, pause, (x, y) => {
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
