import type { Graph } from './layout';

/** Turns a laid-out graph into SVG. */
export type Painter = (graph: Graph) => string;

export const loadPainter = async (): Promise<Painter> => (await import('./svg')).toSvg;
