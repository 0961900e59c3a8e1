import type { CheckIn } from '../checkIns/schema';
import type { Answer } from '../doses/schema';
import type { DateOrder } from './cells/dates';

/** A scale may run downwards, like school marks. */
export interface Scale {
  worst: number;
  best: number;
}

export interface MoodName {
  key: string;
  name: string;
  uses: number;
  /** Its step from 1 to 5, where it is one of Daylio's own names. */
  usualStep: number | undefined;
}

/** What a file leaves open. */
export type Question =
  | { about: 'dateOrder'; written: string; dayFirst: string; monthFirst: string }
  | { about: 'moodNames'; names: MoodName[] }
  | { about: 'scale'; lowest: number; highest: number };

export interface Replies {
  dateOrder?: DateOrder;
  /** Each name's key with its step from 1 to 5. */
  moodNames?: ReadonlyMap<string, number>;
  scale?: Scale;
}

/** A field that the file has no place for is absent. One that it leaves empty is undefined. */
export type ImportedCheckIn = Omit<CheckIn, 'importId' | 'updatedAt'> & { updatedAt?: number };

export type ImportedDose = Omit<Answer, 'medicationId' | 'importId'> & { medication: string };

/** A row that should have given an entry and cannot. */
export interface Unusable {
  /** As a spreadsheet numbers it, or in JSON the place in the list. */
  row: number;
  reason: string;
  written: string;
}

/** What a file holds, oldest first. */
export interface Reading {
  /** The name of the app that it came from. */
  format: string;
  checkIns: ImportedCheckIn[];
  doses: ImportedDose[];
  unusable: Unusable[];
}

const EXCERPT_LENGTH = 40;

export function describeUnusable({ row, reason, written }: Unusable): string {
  const excerpt =
    written.length > EXCERPT_LENGTH ? `${written.slice(0, EXCERPT_LENGTH)}…` : written;
  return `Row ${row}: ${reason}${excerpt ? ` (“${excerpt}”)` : ''}`;
}
