import { Refusal } from '../refusal';

export const TEXT_LIMIT = 100_000;

export function refuseIfTooLong(text: string) {
  if (text.length > TEXT_LIMIT) {
    throw new Refusal('A scan can hold up to 100,000 characters. Crop it to the medications.');
  }
}
