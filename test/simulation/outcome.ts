export type Fault =
  | 'a dose due twice'
  | 'a wrong dose'
  | 'an answer lost'
  | 'history changed by an edit'
  | 'a reminder for an answered or ended dose'
  | 'a reminder that nobody asked for'
  | 'a name in a notification'
  | 'more than 60 scheduled'
  | 'reminders ending with no notice'
  | 'a notice before the cap forces it';

export class Violation extends Error {
  constructor(
    readonly fault: Fault,
    detail: string,
  ) {
    super(detail);
  }
}

/** The systems' limits, which no plan can get round. */
export const LIMITS = {
  cap: 'past the cap, with the notice ignored',
  zone: 'the zone changed and the app has not run, or the hour was flown over',
  clock: 'the clock is wrong, or was changed and the diary not opened',
  forceStop: 'Android force-stopped the app, not opened since',
  overtaken: 'the app was opened before a late Android alarm',
};

export type Limit = keyof typeof LIMITS;

export interface Outcome {
  life: number;
  /** The phone, the medications and the absences, in a line. */
  about: string;
  /** Doses with reminders on that fell due with no answer. */
  due: number;
  unreminded: Record<Limit, number>;
  remindedByNearest60: number;
  /** Fired for an answered or ended dose, after a change of zone or clock that the app had not seen. */
  strays: number;
  violation?: { fault: Fault; detail: string };
}
