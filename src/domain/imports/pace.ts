/**
 * Long work calls this often, with how much is done from 0 to 1. The caller can let the screen
 * draw before it resolves, or reject to cancel the work.
 */
export type Pace = (done: number) => void | Promise<void>;

export const unpaced: Pace = () => undefined;

/** The pace of one stage, which takes the whole from `start` to `end`. */
export const stage =
  (pace: Pace, start: number, end: number): Pace =>
  (done) =>
    pace(start + done * (end - start));

const ITEMS_PER_STEP = 200;

export async function eachPaced<Item>(
  items: readonly Item[],
  pace: Pace,
  visit: (item: Item) => void,
) {
  for (let start = 0; start < items.length; start += ITEMS_PER_STEP) {
    await pace(start / items.length);
    items.slice(start, start + ITEMS_PER_STEP).forEach(visit);
  }
}
