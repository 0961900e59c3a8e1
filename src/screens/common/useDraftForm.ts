import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useRef, useState } from 'react';
import { type DefaultValues, type FieldValues, useForm } from 'react-hook-form';
import type { z } from 'zod';
import { keepDraft } from '@/diary/drafts';
import type { Transaction } from '@/diary/storage/Transaction';
import { useDialogs } from '@/ui/dialogs';
import { usePorts } from './device';
import { useDiary } from './diary';
import { useIsStored } from './useWrite';

/** Most saves are over sooner, and a spinner would only flash. */
const SPINNER_AFTER_MS = 80;

interface Options<Input extends FieldValues, Output> {
  /** One draft per id, such as `visit-record:<visit id>`. */
  draftId: string;
  schema: z.ZodType<Output, Input>;
  /** Plain JSON: null, never undefined, for a field with no value. */
  initial: Input;
  /** Chosen on the way in, so it wins over an older draft. */
  chosen?: Partial<Input>;
}

/** A form whose unsaved changes are kept, sealed, through Back, a lock or a kill. */
export function useDraftForm<Input extends FieldValues, Output>(options: Options<Input, Output>) {
  const diary = useDiary();
  const { lifecycle } = usePorts();
  const { choose } = useDialogs();
  const isStored = useIsStored();

  const [untouched] = useState<Input>({ ...options.initial, ...options.chosen });
  const [draft] = useState(() => keepDraft(diary, options.draftId, untouched, options.chosen));
  const [restored, setRestored] = useState(draft.found !== undefined);
  const [saving, setSaving] = useState(false);
  const isSubmitting = useRef(false);

  const form = useForm<Input, unknown, Output>({
    resolver: zodResolver(options.schema),
    defaultValues: { ...untouched, ...draft.found, ...options.chosen } as DefaultValues<Input>,
  });

  useEffect(() => {
    const stopWatching = form.subscribe({
      formState: { values: true },
      callback: ({ values }) => draft.note(values),
    });
    const stopListening = lifecycle.onChange(draft.flush);
    return () => {
      stopWatching();
      stopListening();
      draft.flush();
    };
  }, [form, draft, lifecycle]);

  return {
    form,
    saving,
    /** The form opened with changes from an earlier time. */
    restored,

    /**
     * Validates, asks `confirm` if given, then commits the change and drops the draft together.
     * Resolves true once saved. A second tap meanwhile does nothing.
     */
    async save(
      change: (tx: Transaction, values: Output) => unknown,
      confirm?: (values: Output) => Promise<boolean>,
    ): Promise<boolean> {
      if (isSubmitting.current) return false;
      isSubmitting.current = true;
      const outcome = { saved: false };
      let spinner: ReturnType<typeof setTimeout> | undefined;
      try {
        await form.handleSubmit(async (values) => {
          // The form is still on screen while it slides away after a save.
          if (draft.wasSaved(form.getValues())) return;
          if (confirm && !(await confirm(values))) return;
          spinner = setTimeout(() => setSaving(true), SPINNER_AFTER_MS);
          outcome.saved = await isStored(draft.save(form.getValues(), (tx) => change(tx, values)));
        })();
      } finally {
        isSubmitting.current = false;
        clearTimeout(spinner);
        setSaving(false);
      }
      return outcome.saved;
    },

    /** Goes back to how the form would be with no draft. */
    discard: () => {
      form.reset(untouched);
      draft.drop();
      setRestored(false);
    },

    /** For the Close button. Resolves true when the person wants to leave. */
    async mayClose(): Promise<boolean> {
      if (!draft.differs(form.getValues())) return true;
      const choice = await choose({
        title: 'Leave without saving?',
        options: [
          { value: 'keep', label: 'Keep as a draft' },
          { value: 'discard', label: 'Discard changes', destructive: true },
        ],
      });
      if (choice === 'keep') return isStored(draft.write());
      if (choice === 'discard') draft.drop();
      return choice !== undefined;
    },
  };
}
