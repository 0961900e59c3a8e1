// Pages and graphs are laid out where no font can be measured. These widths, in ems, are a little
// above Inter's, which is wider than the phones' own typefaces.
const NARROW = " .,:;'’!|iljI·";
const INVISIBLE = '\u200D\u200E\uFE0F';
const SLIM = 'ftr1()-/';
const WIDE = 'mwMW%@';
/** From arrows on: CJK, emoji and other symbols. */
const FIRST_FULL_WIDTH = '\u2020';

function widthOf(character: string): number {
  if (INVISIBLE.includes(character)) return 0;
  if (NARROW.includes(character)) return 0.28;
  if (SLIM.includes(character)) return 0.41;
  if (WIDE.includes(character)) return 0.92;
  if (character >= FIRST_FULL_WIDTH) return character.length > 1 ? 1.3 : 1.02;
  const isLatin = character < '\u0250';
  if (character !== character.toLowerCase()) return isLatin ? 0.71 : 0.8;
  return isLatin ? 0.6 : 0.66;
}

export function textWidth(text: string, size: number): number {
  let width = 0;
  for (const character of text) width += widthOf(character);
  return width * size;
}

/** On one line, and ending in an ellipsis if it would be too wide. */
export function fitText(text: string, size: number, width: number): string {
  const line = text.trim().replace(/\s+/g, ' ');
  if (textWidth(line, size) <= width) return line;
  let kept = '';
  let room = width / size - widthOf('…');
  for (const character of line) {
    room -= widthOf(character);
    if (room < 0) break;
    kept += character;
  }
  return `${kept.trimEnd()}…`;
}

/** About how many lines a text wraps to. Each break wastes part of a word. */
export function lineCount(text: string, size: number, width: number): number {
  const beyondFirst = Math.max(0, textWidth(text, size) - width);
  return 1 + Math.ceil(beyondFirst / (width - 3 * size));
}
