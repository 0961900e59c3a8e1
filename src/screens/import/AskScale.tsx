import { useState } from 'react';
import { FIVE_STEPS, ONE_TO_TEN, readNumber } from '@/domain/imports/cells/scores';
import type { Scale } from '@/domain/imports/reading';
import { Card } from '@/ui/Card';
import { Columns } from '@/ui/Columns';
import { RadioList } from '@/ui/RadioList';
import { TextField } from '@/ui/TextField';
import { useFormats } from '../common/device';
import { StepScreen } from './StepScreen';
import type { ImportFlow } from './useImportFlow';

const OTHER_USUAL_SCALES: Scale[] = [
  FIVE_STEPS,
  { worst: 0, best: 5 },
  { worst: 0, best: 10 },
  { worst: -3, best: 3 },
  { worst: -5, best: 5 },
  { worst: 0, best: 100 },
];

interface Props {
  flow: ImportFlow;
  lowest: number;
  highest: number;
}

/** Holds every score in the file, and reaches below 1, below 0 or above 10 only if they do. */
const suits = ({ worst, best }: Scale, lowest: number, highest: number) =>
  worst <= lowest &&
  highest <= best &&
  Math.sign(worst) === Math.sign(Math.floor(lowest)) &&
  (best <= 10 || highest > 10);

function typedScale(worstText: string, bestText: string): Scale | undefined {
  const [worst, best] = [readNumber(worstText), readNumber(bestText)];
  return worst === undefined || best === undefined || worst === best ? undefined : { worst, best };
}

const problemWith = (typed: string) =>
  !/^-?$/.test(typed) && readNumber(typed) === undefined ? 'Enter a number' : undefined;

export function AskScale({ flow, lowest, highest }: Props) {
  const { number } = useFormats();
  const offered = [
    ...OTHER_USUAL_SCALES.filter((each) => suits(each, lowest, highest)),
    ONE_TO_TEN,
  ];
  const last = flow.lastReplies.scale;
  const [choice, setChoice] = useState<Scale | 'other' | undefined>(
    last && !offered.includes(last) ? 'other' : last,
  );
  const [worst, setWorst] = useState(String(last?.worst ?? ''));
  const [best, setBest] = useState(String(last?.best ?? ''));
  const scale = choice === 'other' ? typedScale(worst, best) : choice;

  function hintFor(each: Scale) {
    if (each !== ONE_TO_TEN) return 'Spread over the diary’s 1 to 10';
    return lowest < 1 || highest > 10
      ? 'Scores outside it are left out'
      : 'Scores stay as they are';
  }

  return (
    <StepScreen
      flow={flow}
      action={{ label: 'Continue', disabled: !scale, onPress: () => void flow.reply({ scale }) }}
    >
      <Card
        title="Which scale did you use?"
        subtitle={`The scores in this file run from ${number(lowest)} to ${number(highest)}.`}
      >
        <RadioList<Scale | 'other'>
          label="Scale"
          options={[
            ...offered.map((each) => ({
              value: each,
              label: `${number(each.worst)} to ${number(each.best)}`,
              hint: hintFor(each),
            })),
            { value: 'other', label: 'Another scale', hint: 'Also one where a low number is good' },
          ]}
          value={choice}
          onChange={setChoice}
        />
        {choice === 'other' && (
          <Columns minWidth={140}>
            {/* The number pads have no minus sign. */}
            <TextField
              label="Worst possible"
              value={worst}
              onChangeText={setWorst}
              error={problemWith(worst)}
              keyboardType="numbers-and-punctuation"
            />
            <TextField
              label="Best possible"
              value={best}
              onChangeText={setBest}
              error={
                problemWith(best) ??
                (best && best === worst ? 'Enter a different number' : undefined)
              }
              keyboardType="numbers-and-punctuation"
            />
          </Columns>
        )}
      </Card>
    </StepScreen>
  );
}
