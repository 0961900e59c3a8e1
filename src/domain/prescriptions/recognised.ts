/** A box on the photo, in its pixels. */
export interface Frame {
  left: number;
  top: number;
  width: number;
  height: number;
}

/** A stretch of a line of text, from `start` up to but not including `end`. */
export interface Span {
  start: number;
  end: number;
}

export interface RecognisedLine {
  text: string;
  frame?: Frame;
  /** How far the line drops for each pixel to the right. */
  slope?: number;
  /** The words that the recogniser may have misread. */
  unsure?: Span[];
}

export interface RecognisedText {
  text: string;
  blocks: { text: string; lines: RecognisedLine[] }[];
}

export const NO_TEXT: RecognisedText = { text: '', blocks: [] };

export function frameAround(frames: (Frame | undefined)[]): Frame | undefined {
  return frames.reduce((a, b) => {
    if (!a || !b) return a ?? b;
    const [left, top] = [Math.min(a.left, b.left), Math.min(a.top, b.top)];
    const width = Math.max(a.left + a.width, b.left + b.width) - left;
    return { left, top, width, height: Math.max(a.top + a.height, b.top + b.height) - top };
  }, undefined);
}

/** Sets pieces of text side by side, keeping track of where the unsure words end up. */
export function joinLines(pieces: RecognisedLine[], separator: string): RecognisedLine {
  let offset = 0;
  const unsure = pieces.flatMap((piece) => {
    const at = offset;
    offset += piece.text.length + separator.length;
    return (piece.unsure ?? []).map(({ start, end }) => ({ start: start + at, end: end + at }));
  });
  return {
    text: pieces.map(({ text }) => text).join(separator),
    frame: frameAround(pieces.map(({ frame }) => frame)),
    unsure,
  };
}

export function holdsMiddleOf(outer: Frame | undefined, inner: Frame | undefined): boolean {
  if (!outer || !inner) return false;
  const x = inner.left + inner.width / 2 - outer.left;
  const y = inner.top + inner.height / 2 - outer.top;
  return x > 0 && x < outer.width && y > 0 && y < outer.height;
}
