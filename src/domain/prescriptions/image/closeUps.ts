import { frameAround, holdsMiddleOf, type Frame } from '../recognised';
import { findBlots } from './blots';
import type { Engine, SeenWord } from './engine';
import { generateImage, sample, type Grey } from './grey';

export interface Lens {
  /** How tall the print is on the page, and how tall to make it. */
  from: number;
  to: number;
  /** Widening the print opens the space around a decimal point. */
  stretch: number;
}

/** Reads one part of a line on its own. The words come back with their places on the page. */
export async function readCloseUp(page: Grey, engine: Engine, part: Frame, lens: Lens) {
  const [sides, ends] = [lens.from * 0.35, lens.from * 0.2];
  const [left, top] = [part.left - sides, part.top - ends];
  const down = lens.to / lens.from;
  const across = down * lens.stretch;
  const closeUp = generateImage(
    Math.ceil((part.width + 2 * sides) * across),
    Math.ceil((part.height + 2 * ends) * down),
    (x, y) => sample(page, left + x / across, top + y / down),
  );
  return (await engine.readLine(closeUp)).map(({ frame, ...word }) => ({
    ...word,
    frame: {
      left: left + frame.left / across,
      top: top + frame.top / down,
      width: frame.width / across,
      height: frame.height / down,
    },
  }));
}

/** Tesseract now and then passes over a whole word. This finds the runs of print that it left. */
export function unreadParts(page: Grey, read: SeenWord[], letterHeight: number): Frame[] {
  const letters = findBlots(page)
    .filter(({ height }) => height > letterHeight * 0.6 && height < letterHeight * 3)
    .filter((letter) => !read.some(({ frame }) => holdsMiddleOf(frame, letter)))
    .sort((a, b) => a.left - b.left);

  const parts: Frame[] = [];
  for (const letter of letters) {
    const reach = (part: Frame) => ({ ...part, width: part.width + letter.width + letterHeight });
    const part = parts.find((each) => holdsMiddleOf(reach(each), letter));
    if (part) Object.assign(part, frameAround([part, letter]));
    else parts.push(letter);
  }
  return parts.filter(({ width, height }) => width > height * 2.5);
}
