import { type ComponentType, useState } from 'react';
import { useRecord } from '../../common/diary';
import type { MedicationDialogProps } from './FormDialog';

export type MedicationDialog = ComponentType<MedicationDialogProps>;

/** Holds whichever of a medication's dialogs is open. */
export function useMedicationDialog(visitId?: string) {
  const [shown, setShown] = useState<{ Dialog: MedicationDialog; id: string }>();
  const medication = useRecord('medications', shown?.id);
  return {
    open: (Dialog: MedicationDialog, id: string) => setShown({ Dialog, id }),
    dialog: shown && medication && (
      <shown.Dialog medication={medication} visitId={visitId} onClose={() => setShown(undefined)} />
    ),
  };
}
