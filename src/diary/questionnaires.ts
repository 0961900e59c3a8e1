import type { Questionnaire } from '@/domain/questionnaires/schema';
import { Refusal } from '@/domain/refusal';
import { oneDay } from '@/domain/time/days';
import type { Transaction } from './storage/Transaction';

export async function saveQuestionnaire(
  tx: Transaction,
  filled: Pick<Questionnaire, 'kind' | 'answers' | 'difficulty'>,
): Promise<Questionnaire> {
  if (filled.answers.every((answer) => answer === null))
    throw new Refusal('Answer at least one question first.');
  const questionnaire = { ...filled, id: tx.newId(), day: tx.now.day, completedAt: tx.now.at };
  await tx.addEntries('questionnaires', [questionnaire]);
  return questionnaire;
}

export const deleteQuestionnaire = (tx: Transaction, { id, day }: Questionnaire) =>
  tx.removeEntries('questionnaires', oneDay(day), (each) => each.id === id);
