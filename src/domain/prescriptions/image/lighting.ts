import { generateImageInBatches, pixel, sample, WHITE, type Grey, type Pause } from './grey';

/** The paper is estimated on a copy this many pixels long, since light changes slowly. */
const COARSE_SIDE = 270;
const PAPER_RADIUS = 6;
const SHARPENING = 0.7;
/** Differences from the paper below this share are grain, and above the other they are full ink. */
const GRAIN = 0.08;
const FULL_INK = 0.7;
/** Keeps the grain of a dark table top from being raised to the strength of ink. */
const DIMMEST_PAPER = 70;

async function downsampleImage(image: Grey, pause: Pause) {
  const step = Math.ceil(Math.max(image.width, image.height) / COARSE_SIDE);
  const width = Math.ceil(image.width / step);
  const height = Math.ceil(image.height / step);
  const small = await generateImageInBatches(width, height, pause, (x, y) => {
    let sum = 0;
    for (let dy = 0; dy < step; dy++) {
      for (let dx = 0; dx < step; dx++) sum += pixel(image, x * step + dx, y * step + dy);
    }
    return sum / step ** 2;
  });
  const enlarge = (from: Grey, x: number, y: number) =>
    sample(from, (x + 0.5) / step - 0.5, (y + 0.5) / step - 0.5);
  return { small, enlarge };
}

async function applyMorphologyFilter(
  image: Grey,
  pick: (a: number, b: number) => number,
  pause: Pause,
) {
  const filterAxis = (from: Grey, dx: number, dy: number) =>
    generateImageInBatches(from.width, from.height, pause, (x, y) => {
      let best = pixel(from, x, y);
      for (let k = -PAPER_RADIUS; k <= PAPER_RADIUS; k++) {
        best = pick(best, pixel(from, x + k * dx, y + k * dy));
      }
      return best;
    });
  return filterAxis(await filterAxis(image, 1, 0), 0, 1);
}

const inked = (contrast: number) => WHITE * (1 - (contrast - GRAIN) / (FULL_INK - GRAIN));

/** Gives thin strokes and points back the darkness that blur spread around them. */
function sharpened(image: Grey, x: number, y: number): number {
  const around =
    pixel(image, x - 2, y) +
    pixel(image, x + 2, y) +
    pixel(image, x, y - 2) +
    pixel(image, x, y + 2);
  return pixel(image, x, y) * (1 + SHARPENING) - (around / 4) * SHARPENING;
}

/** Dark print on even white, whatever shadow lay across the paper. */
export async function evenLighting(image: Grey, pause: Pause): Promise<Grey> {
  const { small, enlarge } = await downsampleImage(image, pause);
  const dilated = await applyMorphologyFilter(small, Math.max, pause);
  const paper = await applyMorphologyFilter(dilated, Math.min, pause);
  return generateImageInBatches(image.width, image.height, pause, (x, y) => {
    const light = enlarge(paper, x, y);
    return inked((light - sharpened(image, x, y)) / Math.max(light, DIMMEST_PAPER));
  });
}
