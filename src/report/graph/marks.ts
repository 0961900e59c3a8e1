interface Paint {
  fill?: string;
  stroke?: string;
  lineWidth?: number;
  lineDash?: number[];
}

export interface Lettering {
  fill: string;
  size: number;
  bold?: boolean;
  align?: 'left' | 'center' | 'right';
}

/** Something drawn around the mood line, in pixels. Text is centred on its `y`. */
export type Mark =
  { path: string; paint: Paint } | { text: string; x: number; y: number; lettering: Lettering };

/** A stretch of the graph's height, and what the key must say about it. */
export interface Band {
  height: number;
  marks: Mark[];
  key?: string[];
}

/** Many outlines of one paint make one mark, which keeps ten years of them quick to draw. */
export const painted = (outlines: readonly string[], paint: Paint): Mark[] =>
  outlines.length > 0 ? [{ path: outlines.join(''), paint }] : [];

export const label = (text: string, x: number, y: number, lettering: Lettering): Mark => ({
  text,
  x,
  y,
  lettering,
});

type Point = readonly [x: number, y: number];

const at = (...points: Point[]) =>
  points.map(([x, y]) => `${x.toFixed(2)} ${y.toFixed(2)}`).join(' ');

export const line = (from: Point, to: Point) => `M${at(from)}L${at(to)}`;

const polygon = (first: Point, ...rest: Point[]) => `M${at(first)}L${at(...rest)}Z`;

export function box(left: number, top: number, width: number, height: number, radius = 0) {
  const [right, bottom] = [left + width, top + height];
  if (radius === 0) return polygon([left, top], [right, top], [right, bottom], [left, bottom]);
  const r = Math.min(radius, width / 2, height / 2);
  return (
    `M${at([left + r, top])}` +
    `L${at([right - r, top])}Q${at([right, top], [right, top + r])}` +
    `L${at([right, bottom - r])}Q${at([right, bottom], [right - r, bottom])}` +
    `L${at([left + r, bottom])}Q${at([left, bottom], [left, bottom - r])}` +
    `L${at([left, top + r])}Q${at([left, top], [left + r, top])}Z`
  );
}

export const diamond = (x: number, y: number, r: number) =>
  polygon([x, y - r], [x + r, y], [x, y + r], [x - r, y]);

export const triangle = (x: number, y: number, r: number) =>
  polygon([x, y - r], [x + r, y + r * 0.8], [x - r, y + r * 0.8]);

export const cross = (x: number, y: number, r: number) =>
  line([x - r, y - r], [x + r, y + r]) + line([x - r, y + r], [x + r, y - r]);

export const ring = (x: number, y: number, r: number) =>
  `M${at([x - r, y])}A${r} ${r} 0 0 1 ${at([x + r, y])}A${r} ${r} 0 0 1 ${at([x - r, y])}Z`;

/** Bands one under the other, as one band. Each is told where it starts. */
export function stacked(top: number, parts: readonly ((top: number) => Band)[]): Required<Band> {
  const whole: Required<Band> = { height: 0, marks: [], key: [] };
  for (const part of parts) {
    const { height, marks, key = [] } = part(top + whole.height);
    whole.height += height;
    whole.marks.push(...marks);
    whole.key.push(...key);
  }
  return whole;
}
