import type { Frame } from '../recognised';
import type { Grey } from './grey';

export interface SeenWord {
  text: string;
  /** From 0 to 100. */
  confidence: number;
  frame: Frame;
}

/** What turns prepared pixels into words. */
export interface Engine {
  /** Gives the words line by line. */
  readPage(page: Grey): Promise<SeenWord[][]>;
  readLine(line: Grey): Promise<SeenWord[]>;
}
