export const SCAN_TITLE = 'Scan prescription';

/** The ways out of a step. Each drops the photo first. */
export interface Exits {
  retake: () => void;
  leave: () => void;
  enterManually: () => void;
}
