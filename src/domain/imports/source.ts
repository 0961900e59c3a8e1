import type { Answer } from '../doses/schema';
import type { EpochMs } from '../time/wallClock';
import type { WrittenDate } from './cells/dates';
import type { Row } from './file/rows';
import type { Table } from './file/table';
import { eachPaced, type Pace } from './pace';
import type { ImportedCheckIn, Question, Replies, Unusable } from './reading';

/** One row of a file, before anything is settled that takes the whole file to know. */
interface DatedEntry {
  row: number;
  date: WrittenDate;
}

export interface MoodEntry extends DatedEntry {
  /** Puts a day's entries in time order. */
  order: number | undefined;
  /** As written. An entry with none can still add its note to the day. */
  moods: string[];
  note: string;
  details?: Omit<ImportedCheckIn, 'day' | 'score' | 'note'>;
}

export interface DoseEntry extends DatedEntry {
  medication: string;
  answered: WrittenDate;
  /** Where the file gives the instant as well. */
  answeredAt?: EpochMs;
  facts: Pick<Answer, 'outcome' | 'strength' | 'amount' | 'unit' | 'reason' | 'unscheduled'>;
}

/** A mood as a score from 1 to 10. Undefined when it is not on the scale. */
export type Scorer = (mood: string) => number | undefined;

export type Entry = MoodEntry | DoseEntry | Unusable;

/** A file whose format is known. */
export interface Source {
  format: string;
  entries: Entry[];
  /** Given each mood in the file with its number of uses. Absent in a file of doses. */
  scoring?: (moods: ReadonlyMap<string, number>, replies: Replies) => Scorer | Question;
}

export interface TableFormat extends Omit<Source, 'entries'> {
  recognises(headings: readonly string[]): boolean;
  /** Whether a quote mark is plain text, going by the line of headings. */
  isUnquoted?(line: string): boolean;
  /** Refuses a table that is cut off. Its result gives nothing for a row about something else. */
  readerFor(table: Table): (row: Row) => Entry | undefined;
}

export interface JsonFormat extends Omit<Source, 'entries'> {
  /** Undefined when the value is not of this format. */
  itemsIn(json: unknown): unknown[] | undefined;
  read(item: unknown, row: number, zone: string): Entry | undefined;
}

export async function sourceOf<Item>(
  { format, scoring }: Omit<Source, 'entries'>,
  items: readonly Item[],
  read: (item: Item, place: number) => Entry | undefined,
  pace: Pace,
): Promise<Source> {
  const entries: Entry[] = [];
  let place = 0;
  await eachPaced(items, pace, (item) => {
    const entry = read(item, ++place);
    if (entry) entries.push(entry);
  });
  return { format, scoring, entries };
}
