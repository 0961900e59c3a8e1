import { ALL_DAYS } from '@/domain/time/days';
import { updateMedication } from '../medications/supply';
import type { Transaction } from '../storage/Transaction';

/** Removes the photo and the scanned text. The medications stay. */
export async function deletePrescription(tx: Transaction, id: string) {
  await tx.removeEntries('prescriptions', ALL_DAYS, (prescription) => prescription.id === id);
  tx.setPhoto(id, null);
  for (const medication of tx.all('medications')) {
    if (!medication.prescriptionIds.includes(id)) continue;
    const prescriptionIds = medication.prescriptionIds.filter((linked) => linked !== id);
    updateMedication(tx, medication.id, { prescriptionIds });
  }
}

/** A photo is reached through its medications, so with none left it could never be deleted. */
export async function removeUnusedPrescriptions(tx: Transaction, ids: readonly string[]) {
  const inUse = tx.all('medications').flatMap((each) => (each.deleted ? [] : each.prescriptionIds));
  for (const id of ids) if (!inUse.includes(id)) await deletePrescription(tx, id);
}
