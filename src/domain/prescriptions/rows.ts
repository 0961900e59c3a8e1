import { joinLines, type Frame, type RecognisedLine, type RecognisedText } from './recognised';

/** Stands between the cells of a row. */
const CELL_BREAK = '\t';

type PlacedLine = RecognisedLine & { frame: Frame };

export const median = (values: number[]) =>
  [...values].sort((a, b) => a - b)[Math.floor(values.length / 2)];

/** One character for one, so that the places of unsure words hold. */
export const withPlainCharacters = (line: RecognisedLine): RecognisedLine => ({
  ...line,
  text: line.text
    .replace(/[^\S\t]/g, ' ')
    .replace(/[\u2010\u2011]/g, '-')
    .replace(/[\uff01-\uff5e]/g, (fullWidth) => fullWidth.normalize('NFKC')),
});

/**
 * A recogniser reads a table column by column, which parts a medicine from its directions. This
 * puts the lines back in printed rows, allowing for tilt. Without frames, they stay as they came.
 */
export function toRows({ text, blocks }: RecognisedText): RecognisedLine[] {
  const lines = blocks.flatMap((block) => block.lines);
  if (lines.length === 0) return text.split(/\r\n?|\n/).map((line) => ({ text: line }));
  if (!lines.every((line): line is PlacedLine => !!line.frame)) return lines;

  const slope = median(lines.map((line) => line.slope ?? 0)) ?? 0;
  const levelled = lines
    .map((line) => {
      const { left, top, width, height } = line.frame;
      return {
        line,
        middle: top + height / 2 - slope * (left + width / 2),
        height: Math.max(height - Math.abs(slope) * width, height / 4),
      };
    })
    .sort((a, b) => a.middle - b.middle);

  const rows: { middle: number; height: number; cells: PlacedLine[] }[] = [];
  for (const { line, middle, height } of levelled) {
    const row = rows.at(-1);
    if (row && middle - row.middle < (row.height + height) / 3) row.cells.push(line);
    else rows.push({ middle, height, cells: [line] });
  }
  return rows.map(({ cells }) =>
    joinLines(
      cells.sort((a, b) => a.frame.left - b.frame.left),
      CELL_BREAK,
    ),
  );
}
