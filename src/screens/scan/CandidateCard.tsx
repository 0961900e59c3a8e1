import CircleCheck from 'lucide-react-native/icons/circle-check';
import { type UseFormReturn, useWatch } from 'react-hook-form';
import type { Candidate, CandidateField } from '@/domain/prescriptions/readPrescription';
import { dosingOf, unreadParts } from '@/domain/prescriptions/toProposal';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { Columns } from '@/ui/Columns';
import { Icon } from '@/ui/Icon';
import { Row } from '@/ui/Row';
import { Text } from '@/ui/Text';
import { FormText } from '../common/FormText';
import type { Review } from './reviewForm';

type Item = Review['items'][number];

/** Why a field needs a look, until the person has changed or confirmed it. */
function doubtAbout(field: CandidateField, item: Item, candidate: Candidate): string | undefined {
  if (item.choice === 'confirmed') return undefined;
  const words = item[field] === candidate[field] ? candidate.doubts[field] : undefined;
  if (words) return `Not certain. The photo seems to say “${words}”.`;
  if (words === '') return `No ${field} was found.`;
  if (field !== 'instructions') return undefined;
  const unread = unreadParts(dosingOf({ ...candidate, ...item })).join(' or ');
  return unread ? `No single ${unread} was read. You can set it in the next step.` : undefined;
}

interface Props {
  form: UseFormReturn<Review, unknown, Review>;
  place: number;
  candidate: Candidate;
}

export function CandidateCard({ form, place, candidate }: Props) {
  const path = `items.${place}` as const;
  const item = useWatch({ control: form.control, name: path });
  const name = item.name.trim() || `medication ${place + 1}`;
  const isUndecided = item.choice === 'undecided';
  const choose = (choice: Item['choice']) => form.setValue(`${path}.choice`, choice);

  function field(key: CandidateField) {
    const hint = doubtAbout(key, item, candidate);
    return { control: form.control, name: `${path}.${key}` as const, hint, doubtful: !!hint };
  }

  return (
    <Card role="group" aria-label={`Medication ${place + 1}`}>
      {item.choice !== 'leftOut' && (
        <>
          <Columns minWidth={candidate.name.length > 16 ? 280 : 150} gap="sm">
            <FormText label="Name" {...field('name')} />
            <FormText label="Strength" autoCapitalize="none" {...field('strength')} />
          </Columns>
          <FormText
            label="Instructions"
            multiline
            lines={Math.min(6, Math.ceil((item.instructions.length + 1) / 28))}
            {...field('instructions')}
          />
        </>
      )}
      <Row justify="space-between">
        <Button
          label={isUndecided ? 'Leave out' : 'Undo'}
          name={`${isUndecided ? 'Leave out' : 'Undo'} ${name}`}
          variant="text"
          tone="muted"
          size="small"
          onPress={() => choose(isUndecided ? 'leftOut' : 'undecided')}
        />
        {isUndecided && (
          <Button
            label="Confirm"
            name={`Confirm ${name}`}
            variant="soft"
            size="small"
            onPress={() => choose('confirmed')}
          />
        )}
        {item.choice === 'confirmed' && (
          <Row role="status" wrap={false}>
            <Icon icon={CircleCheck} tone="accent" />
            <Text variant="label" tone="accent">
              Confirmed
            </Text>
          </Row>
        )}
        {item.choice === 'leftOut' && <Text tone="muted">Left out: {name}</Text>}
      </Row>
    </Card>
  );
}
