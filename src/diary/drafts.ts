import type { Diary } from './storage/Diary';
import type { Transaction } from './storage/Transaction';

/** At most this much typing is lost if the app is killed with no warning. */
const WRITE_AFTER_MS = 500;

const isSame = (a: unknown, b: unknown) => JSON.stringify(a) === JSON.stringify(b);

/**
 * Keeps a form's unsaved changes in a sealed row. Only changed fields are kept, so an old draft
 * never undoes what has happened to the rest of its record since.
 */
export function keepDraft<Values extends object>(diary: Diary, id: string, untouched: Values) {
  const stored = diary.snapshot.records.drafts.find((draft) => draft.id === id);
  let saved: Values | undefined;
  let unwritten: Values | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;

  const changesIn = (values: Values) =>
    Object.entries(values).filter(
      ([field, value]) => !isSame(value, (saved ?? untouched)[field as keyof Values]),
    );

  function store(tx: Transaction, values: Values) {
    const changes = changesIn(values);
    if (changes.length === 0) tx.remove('drafts', id);
    else tx.put('drafts', { id, values: structuredClone(Object.fromEntries(changes)) });
  }

  function flush() {
    clearTimeout(timer);
    timer = undefined;
    const values = unwritten;
    unwritten = undefined;
    if (!values) return;
    diary
      .write((tx) => store(tx, values))
      .catch(() => {
        // The form still holds the text, the next flush tries again, and Save reports the fault.
        unwritten ??= values;
      });
  }

  return {
    found: stored?.values as Partial<Values> | undefined,
    store,
    flush,
    differs: (values: Values) => changesIn(values).length > 0,
    wasSaved: (values: Values) => isSame(values, saved),

    note(values: Values) {
      unwritten = values;
      timer ??= setTimeout(flush, WRITE_AFTER_MS);
    },

    drop() {
      unwritten = saved ?? untouched;
      flush();
    },

    /** `commit` drops the draft in the transaction that saves the values. */
    async save(values: Values, commit: (dropDraft: (tx: Transaction) => void) => Promise<boolean>) {
      const before = saved;
      const isSaved = await commit((tx) => {
        tx.remove('drafts', id);
        saved = structuredClone(values);
      });
      if (!isSaved) {
        saved = before;
        unwritten ??= values;
      }
      return isSaved;
    },
  };
}
