import type { CheckIn } from '@/domain/checkIns/schema';
import type { History } from '@/domain/records';
import type { Course } from '@/domain/summary/courses';
import type { Day, DayRange } from '@/domain/time/days';
import type { Formats } from '@/domain/time/formats';
import type { Axis } from './axis';
import type { GraphLook } from './look';

/** What goes on the one time axis. */
export interface Timeline {
  range: DayRange;
  checkIns: History<CheckIn>;
  courses: readonly Course[];
  /** The earlier in this list, the surer its label is of a place. One ahead may lie past the range. */
  visits: readonly { day: Day; label: string; ahead: boolean }[];
  /** The rows to draw under the mood line, where there is anything to show in them. */
  rows: readonly ('sleep' | 'ratings' | 'sideEffects')[];
}

/** What every part of the graph is drawn with. */
export interface Frame {
  width: number;
  axis: Axis;
  look: GraphLook;
  formats: Formats;
}
