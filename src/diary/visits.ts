import { ascending } from '@/domain/order';
import { Refusal } from '@/domain/refusal';
import { characterCount } from '@/domain/text/characters';
import { linesOf } from '@/domain/text/words';
import { localTime } from '@/domain/time/wallClock';
import type { Booking, Visit, VisitRecord } from '@/domain/visits/schema';
import { VISIT_LIMITS } from '@/domain/visits/terms';
import { nextVisit } from '@/domain/visits/visits';
import type { Transaction } from './storage/Transaction';

export const bookingDraftId = (id = 'new') => `visit:${id}`;
export const recordDraftId = (id: string) => `visit-record:${id}`;

const UNRECORDED: VisitRecord = {
  discussion: '',
  feelingScore: null,
  feelingNote: '',
  nextSteps: '',
};

function update(tx: Transaction, id: string, changes: Partial<Visit>) {
  tx.put('visits', { ...tx.get('visits', id), ...changes, updatedAt: tx.now.at });
}

/** False when the notes have no room for it. */
function appendQuestion(tx: Transaction, id: string, question: string): boolean {
  const withQuestion = (notes: string) => `${notes.trimEnd()}\n${question}`.trim();
  const prepNotes = withQuestion(tx.get('visits', id).prepNotes);
  if (characterCount(prepNotes) > VISIT_LIMITS.prepNotes) return false;
  update(tx, id, { prepNotes });

  // Saving an older draft of the notes would otherwise take the question away again.
  const draft = tx.all('drafts').find((each) => each.id === bookingDraftId(id));
  const drafted = draft?.values as Partial<Booking> | undefined;
  if (draft && drafted?.prepNotes !== undefined) {
    tx.put('drafts', {
      ...draft,
      values: { ...drafted, prepNotes: withQuestion(drafted.prepNotes) },
    });
  }
  return true;
}

function moveWaitingQuestions(tx: Transaction) {
  const next = nextVisit(tx.all('visits'), tx.now);
  if (!next) return;
  for (const question of [...tx.all('questions')].sort(ascending(({ askedAt }) => askedAt))) {
    if (appendQuestion(tx, next.id, question.text)) tx.remove('questions', question.id);
  }
}

/** Books a visit under this id, or changes the one that has it. */
export function saveBooking(tx: Transaction, id: string, booking: Booking) {
  const { at } = tx.now;
  const fresh = { id, ...UNRECORDED, ticked: [], letGo: [], cancelled: false, createdAt: at };
  const stored = tx.all('visits').find((visit) => visit.id === id);
  tx.put('visits', {
    ...(stored ?? fresh),
    ...booking,
    label: booking.label.trim(),
    updatedAt: at,
  });
  moveWaitingQuestions(tx);
}

export const recordVisit = (tx: Transaction, id: string, record: VisitRecord) =>
  update(tx, id, record);

export function setTicked(tx: Transaction, id: string, line: string, isTicked: boolean) {
  const others = tx.get('visits', id).ticked.filter((ticked) => ticked !== line);
  update(tx, id, { ticked: isTicked ? [...others, line] : others });
}

export const setLetGo = (tx: Transaction, id: string, letGo: string[]) => update(tx, id, { letGo });

export function setCancelled(tx: Transaction, id: string, cancelled: boolean) {
  update(tx, id, { cancelled });
  moveWaitingQuestions(tx);
}

export function deleteVisit(tx: Transaction, id: string) {
  tx.remove('visits', id);
  tx.remove('drafts', bookingDraftId(id));
  tx.remove('drafts', recordDraftId(id));
}

/** With no visit, the question waits for the next one that is booked. */
export function addQuestion(tx: Transaction, typed: string, visitId?: string) {
  const text = linesOf(typed).join(' ');
  if (visitId === undefined) {
    tx.put('questions', { id: tx.newId(), text, askedAt: localTime(tx.now) });
  } else if (!appendQuestion(tx, visitId, text)) {
    throw new Refusal(
      `A visit's notes hold ${VISIT_LIMITS.prepNotes} characters at most. Shorten them to add this.`,
    );
  }
}

export const removeQuestion = (tx: Transaction, id: string) => tx.remove('questions', id);
