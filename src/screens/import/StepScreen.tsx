import type { ReactNode } from 'react';
import { Banner } from '@/ui/Banner';
import { Button } from '@/ui/Button';
import { Progress } from '@/ui/Progress';
import { Screen } from '@/ui/Screen';
import type { ImportFlow } from './useImportFlow';

interface Props {
  flow: ImportFlow;
  action: { label: string; onPress: () => void; disabled?: boolean };
  working?: string;
  onBack?: () => void;
  children: ReactNode;
}

/** One step of an import. Its button gives way to progress while the work runs. */
export function StepScreen({
  flow,
  action,
  working = 'Reading the file',
  onBack = flow.back,
  children,
}: Props) {
  const { busy, progress, cancel, failure } = flow.job;
  return (
    <Screen
      // Starts at the top again, where a failure is shown.
      key={failure}
      title="Import"
      onBack={onBack}
      footer={
        busy ? (
          <Progress label={working} value={progress} onCancel={cancel} />
        ) : (
          <Button size="large" {...action} />
        )
      }
    >
      {!!failure && <Banner urgent title="Nothing was imported" message={failure} />}
      {children}
    </Screen>
  );
}
