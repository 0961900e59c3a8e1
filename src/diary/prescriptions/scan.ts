import type { MedicationProposal } from '@/domain/medications/proposal';
import type { Photo, Size } from '@/domain/prescriptions/photo';
import type { Candidate, Reading } from '@/domain/prescriptions/readPrescription';
import { toProposal } from '@/domain/prescriptions/toProposal';
import type { Day } from '@/domain/time/days';
import type { EpochMs } from '@/domain/time/wallClock';
import { moveLastDay } from '../medications/medications';
import { addRefill, updateMedication } from '../medications/supply';
import type { StoredRecords } from '../storage/snapshot';
import type { Transaction } from '../storage/Transaction';
import { removeUnusedPrescriptions } from './prescriptions';

type Stage =
  | { stage: 'crop' }
  | { stage: 'read' }
  | { stage: 'review'; text: string; reading: Reading }
  | { stage: 'save'; proposalIds: string[] };

/** The scan under way. Each step is sealed as a draft, so it outlasts a lock or a kill. */
export type Scan = { prescriptionId: string; size: Size; capturedAt: EpochMs } & Stage;
export type ScanAt<Name extends Scan['stage']> = Extract<Scan, { stage: Name }>;

export interface WaitingProposal {
  id: string;
  values: MedicationProposal;
}

type Drafts = readonly StoredRecords['drafts'][];

const SCAN = 'scan';

export const scanIn = (drafts: Drafts) =>
  drafts.find(({ id }) => id === SCAN)?.values as Scan | undefined;

/** The confirmed medications that have not been saved or left out yet, in page order. */
export const waitingIn = (drafts: Drafts, { proposalIds }: ScanAt<'save'>) =>
  proposalIds.flatMap((id) => drafts.filter((draft) => draft.id === id)) as WaitingProposal[];

const keep = (tx: Transaction, scan: Scan) => tx.put('drafts', { id: SCAN, values: scan });

/** Drops every draft of the scan, and its photo too unless a medication was saved from it. */
export async function endScan(tx: Transaction) {
  const scan = scanIn(tx.all('drafts'));
  if (!scan) return;
  for (const { id } of tx.all('drafts')) {
    if (id === SCAN || id.includes(scan.prescriptionId)) tx.remove('drafts', id);
  }
  await removeUnusedPrescriptions(tx, [scan.prescriptionId]);
}

export async function startScan(tx: Transaction, { jpeg, ...size }: Photo, stage: 'crop' | 'read') {
  await endScan(tx);
  const prescriptionId = tx.newId();
  tx.setPhoto(prescriptionId, jpeg);
  keep(tx, { prescriptionId, size, capturedAt: tx.now.at, stage });
}

export function keepReading(tx: Transaction, photoId: string, text: string, reading: Reading) {
  const scan = scanIn(tx.all('drafts'));
  if (scan?.prescriptionId === photoId) keep(tx, { ...scan, stage: 'review', text, reading });
}

export async function confirmScan(tx: Transaction, scan: ScanAt<'review'>, confirmed: Candidate[]) {
  const { prescriptionId, size, capturedAt, text, reading } = scan;
  const { day } = tx.now;
  await tx.addEntries('prescriptions', [
    { id: prescriptionId, day, capturedAt, issuedOn: reading.issuedOn, text },
  ]);
  const proposalIds = confirmed.map((candidate, place) => {
    const id = `proposal:${prescriptionId}:${place}`;
    tx.put('drafts', { id, values: toProposal(candidate, prescriptionId, day) });
    return id;
  });
  keep(tx, { prescriptionId, size, capturedAt, stage: 'save', proposalIds });
}

/** A repeat prescription: the doses and times stay as they are. */
export async function saveAsRefill(
  tx: Transaction,
  { id, values }: WaitingProposal,
  medicationId: string,
  { quantity, lastDay }: { quantity: number | null; lastDay: Day | null },
) {
  const { prescriptionIds } = tx.get('medications', medicationId);
  // A second tap finds the proposal gone, and must not count the refill again.
  if (!tx.all('drafts').some((draft) => draft.id === id)) return;
  tx.remove('drafts', id);
  updateMedication(tx, medicationId, {
    prescriptionIds: [...new Set([...prescriptionIds, values.prescriptionId])],
  });
  if (quantity !== null) await addRefill(tx, medicationId, quantity);
  await moveLastDay(tx, medicationId, lastDay);
}
