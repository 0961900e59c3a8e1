import { CATCH_UP_DAYS } from '@/domain/doses/answers';
import { daysAround } from '@/domain/doses/upcoming';
import type { Medication } from '@/domain/medications/schema';
import { countedSupply, rolledSupply, supplyRange } from '@/domain/medications/supply';
import { startOf } from '@/domain/medications/versions';
import { addDays } from '@/domain/time/days';
import { localTime } from '@/domain/time/wallClock';
import type { Transaction } from '../storage/Transaction';

/** A dose this old can no longer be answered, nor its answer changed. */
const SETTLED_DAYS = CATCH_UP_DAYS + 2;

export function updateMedication(tx: Transaction, id: string, changes: Partial<Medication>) {
  tx.put('medications', { ...tx.get('medications', id), ...changes, updatedAt: tx.now.at });
}

/** Null stops keeping count. */
export async function countSupply(tx: Transaction, id: string, left: number | null) {
  const { entries } = await tx.history('answers', daysAround(tx.now));
  const supply = left === null ? null : countedSupply(left, localTime(tx.now), id, entries);
  updateMedication(tx, id, { supply });
}

/** Starts the count if none was kept. */
export async function addRefill(tx: Transaction, id: string, amount: number) {
  const { supply } = tx.get('medications', id);
  if (!supply) return countSupply(tx, id, amount);
  const refills = [...supply.refills, { at: localTime(tx.now), amount }];
  updateMedication(tx, id, { supply: { ...supply, refills } });
}

/** About once a month, moves each count past settled answers, so Today never reads years of them. */
export async function rollSupplies(tx: Transaction) {
  const stale = startOf(addDays(tx.now.day, -2 * SETTLED_DAYS));
  for (const medication of tx.all('medications')) {
    const { id, supply } = medication;
    if (!supply || supply.counted.at >= stale) continue;
    const { entries } = await tx.history('answers', {
      from: supplyRange([medication], tx.now).from,
      to: addDays(tx.now.day, -SETTLED_DAYS),
    });
    // Stopping at a day with an answer keeps a date set far ahead from taking the count with it.
    const last = entries.at(-1);
    if (!last || startOf(last.day) <= supply.counted.at) continue;
    const rolled = rolledSupply(supply, startOf(last.day), id, entries);
    tx.put('medications', { ...medication, supply: rolled });
  }
}
