import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';
import type { CrisisLine } from '@/domain/help/crisisLines';
import type { SafetyPlan } from '@/domain/help/schema';
import { safetyPlanHtml } from '@/report/safetyPlan';
import { Button } from '@/ui/Button';
import { useDialogs } from '@/ui/dialogs';
import { useFormats, useNow, usePorts } from '../shared/device';

export function ExportPlanButton({ plan, line }: { plan: SafetyPlan; line?: CrisisLine }) {
  const ports = usePorts();
  const formats = useFormats();
  const { day } = useNow();
  const { alert } = useDialogs();
  const [busy, setBusy] = useState(false);

  async function share() {
    setBusy(true);
    try {
      const documents = await ports.documents();
      await documents.share({
        fileName: `my-plan-${day}`,
        html: safetyPlanHtml(plan, line, formats.date(day)),
        paper: 'A4',
      });
    } catch {
      void alert({
        title: 'Could not make the PDF',
        message: 'Your plan is still saved. Check that the device has free space, then try again.',
      });
    } finally {
      setBusy(false);
    }
  }

  return (
    <Button
      label="Export as PDF"
      variant="outline"
      icon={Share}
      busy={busy}
      onPress={() => void share()}
    />
  );
}
