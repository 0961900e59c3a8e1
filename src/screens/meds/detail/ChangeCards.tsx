import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { removePlannedStep } from '@/diary/medications/medications';
import { type Change, changesOf, changeText, plannedChanges } from '@/domain/medications/changes';
import type { Medication, Version } from '@/domain/medications/schema';
import { currentVersion } from '@/domain/medications/versions';
import { dotted } from '@/domain/text/words';
import { visitTitle } from '@/domain/visits/visits';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { useDialogs } from '@/ui/dialogs';
import { IconButton } from '@/ui/IconButton';
import { ListRow } from '@/ui/ListRow';
import { Row } from '@/ui/Row';
import { useFormats, useNow } from '../../common/device';
import { useRecord } from '../../common/diary';
import { useWrite } from '../../common/useWrite';
import { StepDialog } from '../dialogs/StepDialog';
import { useChangeWords } from '../useChangeWords';

const SHOWN_AT_FIRST = 5;

export function PlannedCard({ medication }: { medication: Medication }) {
  const formats = useFormats();
  const write = useWrite();
  const { confirm } = useDialogs();
  const planned = plannedChanges(medication, useNow());
  if (planned.length === 0) return null;

  async function remove(change: Change) {
    const isSure = await confirm({
      title: 'Remove this step?',
      message: `${changeText(change, formats)}. Without it, the dose before it carries on.`,
      confirmLabel: 'Remove step',
    });
    if (isSure) await write((tx) => removePlannedStep(tx, medication.id, change.version.from));
  }

  return (
    <Card divided title="Planned">
      {planned.map((change) => (
        <ChangeRow
          key={change.version.from}
          change={change}
          action={
            ['dose', 'schedule'].includes(change.kind)
              ? { icon: X, verb: 'Remove', onPress: () => void remove(change) }
              : undefined
          }
        />
      ))}
    </Card>
  );
}

export function ChangesCard({ medication }: { medication: Medication }) {
  const { from } = currentVersion(medication, useNow());
  const [showsAll, setShowsAll] = useState(false);
  const [mistyped, setMistyped] = useState<Version>();
  const changes = changesOf(medication)
    .filter(({ version }) => version.from <= from)
    .reverse();
  if (changes.length === 0) return null;

  return (
    <>
      <Card divided title="Changes">
        {(showsAll ? changes : changes.slice(0, SHOWN_AT_FIRST)).map((change) => (
          <ChangeRow
            key={change.version.from}
            change={change}
            action={
              ['started', 'dose'].includes(change.kind) && !medication.deleted
                ? { icon: Pencil, verb: 'Correct', onPress: () => setMistyped(change.version) }
                : undefined
            }
          />
        ))}
        {!showsAll && changes.length > SHOWN_AT_FIRST && (
          <Button
            label="Show earlier changes"
            variant="text"
            size="small"
            onPress={() => setShowsAll(true)}
          />
        )}
      </Card>
      {mistyped && (
        <StepDialog
          medication={medication}
          mistyped={mistyped}
          onClose={() => setMistyped(undefined)}
        />
      )}
    </>
  );
}

interface RowProps {
  change: Change;
  action?: { icon: typeof X; verb: string; onPress: () => void };
}

function ChangeRow({ change, action }: RowProps) {
  const navigation = useNavigation();
  const { what, when } = useChangeWords()(change);
  const visit = useRecord('visits', change.version.visitId);
  return (
    <ListRow
      title={what}
      subtitle={dotted(when, change.version.reason)}
      trailing={
        <Row gap="xs">
          {visit && (
            <Button
              label="Visit"
              name={`Visit where this was decided: ${visitTitle(visit)}`}
              variant="soft"
              size="small"
              onPress={() => navigation.navigate('VisitDetail', { id: visit.id })}
            />
          )}
          {action && (
            <IconButton
              icon={action.icon}
              tone="muted"
              label={`${action.verb} the step of ${when}`}
              onPress={action.onPress}
            />
          )}
        </Row>
      }
    />
  );
}
