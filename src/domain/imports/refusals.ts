import { Refusal } from '../refusal';

const MAX_BYTES = 50 * 1024 * 1024;
const MAX_ROWS = 500_000;

export function checkSize(bytes: number) {
  if (bytes <= MAX_BYTES) return;
  throw new Refusal('This file holds more than 50 MB, which is the limit for one import.');
}

export function checkRowCount(rows: number) {
  if (rows <= MAX_ROWS) return;
  throw new Refusal('This file has more than 500,000 rows, which is the limit for one import.');
}

export const cutOff = (sign: string) =>
  new Refusal(`This file is cut off or damaged: ${sign}. Export or copy it again.`);

export const unrecognised = () =>
  new Refusal(
    'This is not an export from Daylio, Bearable, Pixy, Pixels, MedTimer or MyTherapy. A spreadsheet of your own needs a row of headings with “Date” and “Mood”, saved as CSV.',
  );
