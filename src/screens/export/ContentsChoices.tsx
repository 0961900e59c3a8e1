import { View } from 'react-native';
import type { Contents } from '@/domain/summary/contents';
import type { Scope } from '@/domain/summary/scope';
import { listed } from '@/domain/text/words';
import { CheckboxRow } from '@/ui/CheckboxRow';
import { spacing } from '@/ui/theme';

interface Choice {
  name: keyof Contents;
  label: string;
  hint?: string;
  /** The section that it belongs to. It goes when that goes. */
  partOf?: keyof Contents;
  only?: Scope['purpose'];
}

const CHOICES: Choice[] = [
  { name: 'toRaise', label: 'What I want to raise', hint: 'Questions and marked check-ins' },
  { name: 'visits', label: 'Visits', hint: 'What was discussed, and next steps' },
  {
    name: 'feelingNotes',
    label: 'Feeling notes',
    hint: 'How you felt after each visit',
    partOf: 'visits',
  },
  {
    name: 'otherVisits',
    label: 'Visits with other clinicians',
    hint: 'Those with another clinic or clinician name',
    partOf: 'visits',
    only: 'visit',
  },
  {
    name: 'medications',
    label: 'Medications with adherence',
    hint: 'Doses, changes and your reasons for them',
  },
  { name: 'mood', label: 'Mood graph and check-ins', hint: 'Each day’s score' },
  {
    name: 'ratings',
    label: 'Sleep, ratings and side effects',
    hint: 'From More in a check-in',
    partOf: 'mood',
  },
  {
    name: 'notes',
    label: 'Unmarked check-in notes',
    hint: 'Notes that you did not mark to raise',
    partOf: 'mood',
  },
  { name: 'questionnaires', label: 'Questionnaires', hint: 'PHQ-9 and GAD-7 scores' },
  {
    name: 'questionnaireAnswers',
    label: 'Questionnaire answers',
    hint: 'The one on self-harm too',
    partOf: 'questionnaires',
  },
  {
    name: 'tried',
    label: 'Medications I have tried',
    hint: 'Dates, highest dose and reason for stopping, from the whole diary',
  },
  { name: 'photos', label: 'Prescription photos', hint: 'They may show your name and address' },
];

const EXTRAS: (keyof Contents)[] = ['tried', 'photos'];

const offered = (contents: Contents, purpose: Scope['purpose']) =>
  CHOICES.filter(({ partOf, only = purpose }) => only === purpose && (!partOf || contents[partOf]));

/** "Left out: feeling notes and unmarked check-in notes". */
export function leftOutText(contents: Contents): string {
  const labels = offered(contents, 'visit')
    .filter(({ name }) => !contents[name] && !EXTRAS.includes(name))
    .map(({ label }) => label.charAt(0).toLowerCase() + label.slice(1));
  return labels.length > 0 ? `Left out: ${listed(labels)}` : 'Nothing is left out';
}

interface Props {
  purpose: Scope['purpose'];
  value: Contents;
  onChange: (contents: Contents) => void;
}

export function ContentsChoices({ purpose, value, onChange }: Props) {
  return (
    <View>
      {offered(value, purpose).map(({ name, label, hint, partOf }) => (
        <View key={name} style={partOf && { paddingLeft: spacing.xl }}>
          <CheckboxRow
            label={label}
            hint={hint}
            value={value[name]}
            onChange={(ticked) => onChange({ ...value, [name]: ticked })}
          />
        </View>
      ))}
    </View>
  );
}
