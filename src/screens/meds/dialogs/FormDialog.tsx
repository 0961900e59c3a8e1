import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactNode, useRef, useState } from 'react';
import { type DefaultValues, type FieldValues, useForm, type UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';
import type { Transaction } from '@/diary/storage/Transaction';
import type { Medication } from '@/domain/medications/schema';
import { Banner } from '@/ui/Banner';
import { Button } from '@/ui/Button';
import { Dialog } from '@/ui/Dialog';
import { useToast } from '@/ui/toast';
import { useDiary } from '../../common/diary';
import { reasonFor } from '../../common/useWrite';

export interface MedicationDialogProps {
  medication: Medication;
  /** The visit where the change was decided. */
  visitId?: string;
  onClose: () => void;
}

export const useDialogForm = <Input extends FieldValues, Output>(
  schema: z.ZodType<Output, Input>,
  initial: NoInfer<Input>,
) =>
  useForm<Input, unknown, Output>({
    resolver: zodResolver(schema),
    defaultValues: initial as DefaultValues<Input>,
  });

interface Action<Values> {
  label: string;
  /** Said once the change is committed. */
  done: string;
  change: (tx: Transaction, values: Values) => unknown;
}

interface Props<Input extends FieldValues, Output> {
  title: string;
  message?: string;
  form: UseFormReturn<Input, unknown, Output>;
  save: Action<Output>;
  /** A second way out that needs none of the fields. */
  other?: Action<undefined>;
  onClose: () => void;
  children: ReactNode;
}

/** A short form in a sheet. It stays open, with what was typed, until its change is committed. */
export function FormDialog<Input extends FieldValues, Output>({
  form,
  save,
  other,
  children,
  ...dialog
}: Props<Input, Output>) {
  const diary = useDiary();
  const toast = useToast();
  const [failure, setFailure] = useState<string>();
  const hasRun = useRef(false);

  async function run<Values>({ change, done }: Action<Values>, values: Values) {
    if (hasRun.current) return;
    hasRun.current = true;
    try {
      await diary.write((tx) => change(tx, values));
      dialog.onClose();
      toast(done);
    } catch (error) {
      hasRun.current = false;
      setFailure(reasonFor(error));
    }
  }

  return (
    <Dialog
      {...dialog}
      footer={
        <>
          {failure !== undefined && <Banner urgent title="Could not save" message={failure} />}
          <Button
            label={save.label}
            onPress={() => void form.handleSubmit((values) => run(save, values))()}
          />
          {other && (
            <Button label={other.label} variant="text" onPress={() => void run(other, undefined)} />
          )}
        </>
      }
    >
      {children}
    </Dialog>
  );
}
