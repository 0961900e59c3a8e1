import type { Day } from '../time/days';
import type { TimeOfDay } from '../time/wallClock';
import type { Unit } from './terms';

/** What a scan hands to the medication form. Null was not read: it gets no default. */
export interface MedicationProposal {
  prescriptionId: string;
  name: string;
  strength: string;
  /** The directions as printed. */
  instructions: string;
  amount: number | null;
  unit: Unit | null;
  schedule:
    | {
        type: 'fixed';
        doses: { time: TimeOfDay; amount: number | null }[];
        everyDays: number;
        /** 0 is Sunday. Empty when none is named. */
        weekdays: number[];
      }
    | { type: 'asNeeded' }
    | null;
  supply: number | null;
  endDate: Day | null;
}
