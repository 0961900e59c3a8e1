import type { Diary } from '@/diary/storage/Diary';
import { dosesIn } from '@/domain/doses/doses';
import { DAY, midnightOf, readWall, type Wall, wallText } from '../fakes/wallTime';
import type { Model } from './model';
import { type Fault, Violation } from './outcome';
import { dayText } from './prescriptions';

interface Line {
  id: string;
  due: Wall;
  strength: string;
  answer: string | undefined;
}

const keyOf = ({ id, due, strength, answer = 'unanswered' }: Line) =>
  `${id} ${due / 60_000} ${strength} ${answer}`;

function linesOnlyIn(lines: Line[], others: Line[]): Line[] {
  const unmatched = new Set(others.map(keyOf));
  return lines.filter((line) => !unmatched.delete(keyOf(line)));
}

/** Holds the diary's doses on these days against the model's. `editedAt` is given after an edit. */
export async function checkDoses(
  diary: Diary,
  model: Model,
  first: Wall,
  last: Wall,
  editedAt = 0,
) {
  const range = { from: dayText(first), to: dayText(last) };
  const answers = await diary.history('answers', range);
  const found = dosesIn(diary.snapshot.records.medications, answers, range, diary.now()).map(
    ({ medicationId: id, day, time, strength, answer }): Line => ({
      id,
      due: readWall(`${day}T${time}`),
      strength,
      answer: answer ? `${answer.outcome} ${answer.answeredAt}` : undefined,
    }),
  );
  const right = model
    .dosesBetween(midnightOf(first), midnightOf(last) + DAY)
    .map(({ medication: { id }, due, mg, answer }): Line => ({
      id,
      due,
      strength: `${mg} mg`,
      answer: answer && `${answer.outcome} ${answer.at}`,
    }));

  const [extra, missing] = [linesOnlyIn(found, right), linesOnlyIn(right, found)];
  if (extra.length + missing.length === 0) return;

  let fault: Fault = extra.length > missing.length ? 'a dose due twice' : 'a wrong dose';
  if (missing.some(({ answer }) => answer)) fault = 'an answer lost';
  if ([...extra, ...missing].some(({ due }) => due < editedAt))
    fault = 'history changed by an edit';
  const show = ([line]: Line[]) =>
    line ? JSON.stringify({ ...line, due: wallText(line.due) }) : 'nothing';
  throw new Violation(fault, `the diary has ${show(extra)} where the model has ${show(missing)}`);
}
