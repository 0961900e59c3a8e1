import type { Diary } from './storage/Diary';
import type { Transaction } from './storage/Transaction';

/** At most this much typing is lost if the app is killed with no warning. */
const WRITE_AFTER_MS = 500;

/** Changes that are not committed yet, so that a form reopened at once, or on a full disk, has them. */
const unwrittenByDiary = new WeakMap<Diary, Map<string, object>>();

const isSame = (a: unknown, b: unknown) => JSON.stringify(a) === JSON.stringify(b);
const isEmpty = (changes: object) => Object.keys(changes).length === 0;

/**
 * Keeps a form's unsaved changes in a sealed row. Only changed fields are kept, so an old draft
 * never undoes what has happened to the rest of its record since. What was `chosen` on the way
 * in makes no draft by itself, but is kept with one.
 */
export function keepDraft<Values extends object>(
  diary: Diary,
  id: string,
  untouched: Values,
  chosen: Partial<Values> = {},
) {
  const unwritten = unwrittenByDiary.get(diary) ?? new Map<string, object>();
  unwrittenByDiary.set(diary, unwritten);
  const stored = diary.snapshot.records.drafts.find((draft) => draft.id === id);
  const found = (unwritten.get(id) ?? stored?.values ?? {}) as Partial<Values>;
  let saved: Values | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;

  const changesIn = (values: Values) =>
    Object.fromEntries(
      Object.entries(values).filter(
        ([field, value]) => !isSame(value, (saved ?? untouched)[field as keyof Values]),
      ),
    );

  /** Rejects if the draft could not be stored. It is then kept for the next try. */
  async function write() {
    clearTimeout(timer);
    timer = undefined;
    if (!unwritten.has(id)) return;
    const written = await diary.write((tx) => {
      const values = unwritten.get(id);
      if (values && isEmpty(values)) tx.remove('drafts', id);
      else if (values) tx.put('drafts', { id, values });
      return values;
    });
    if (unwritten.get(id) === written) unwritten.delete(id);
  }

  // A failure does not interrupt typing: the form still holds the text, and Save reports the fault.
  const flush = () => void write().catch(() => undefined);

  return {
    found: isEmpty(found) ? undefined : found,
    write,
    flush,
    differs: (values: Values) => !isEmpty(changesIn(values)),
    wasSaved: (values: Values) => isSame(values, saved),

    note(values: Values) {
      const changes = changesIn(values);
      unwritten.set(id, structuredClone(isEmpty(changes) ? {} : { ...chosen, ...changes }));
      timer ??= setTimeout(flush, WRITE_AFTER_MS);
    },

    drop() {
      unwritten.set(id, {});
      flush();
    },

    /** Commits the change and drops the draft in one transaction. */
    async save(values: Values, change: (tx: Transaction) => unknown) {
      const submitted = structuredClone(values);
      clearTimeout(timer);
      timer = undefined;
      const noted = unwritten.get(id);
      unwritten.delete(id);
      try {
        await diary.write(async (tx) => {
          await change(tx);
          tx.remove('drafts', id);
        });
        saved = submitted;
      } catch (error) {
        if (noted && !unwritten.has(id)) unwritten.set(id, noted);
        throw error;
      }
    },
  };
}
