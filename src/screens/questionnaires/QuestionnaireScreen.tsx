import { useMemo, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { saveQuestionnaire } from '@/diary/questionnaires';
import {
  ANSWER_NAMES,
  CREDIT,
  DIFFICULTY_NAMES,
  DIFFICULTY_QUESTION,
  INSTRUMENTS,
} from '@/domain/questionnaires/instruments';
import { type Questionnaire, questionnaireSchema } from '@/domain/questionnaires/schema';
import { callsForHelp, MOST_UNANSWERED } from '@/domain/questionnaires/scoring';
import { listed } from '@/domain/text/words';
import { Button } from '@/ui/Button';
import { useDialogs } from '@/ui/dialogs';
import { Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';
import { useToast } from '@/ui/toast';
import { DraftNotice } from '../common/DraftNotice';
import type { ScreenProps } from '../common/navigation';
import { useDraftForm } from '../common/useDraftForm';
import { HelpCard, HelpDialog } from './HelpOffer';
import { QuestionCard } from './QuestionCard';

const schema = questionnaireSchema.pick({ answers: true, difficulty: true });

export function QuestionnaireScreen({ navigation, route }: ScreenProps<'Questionnaire'>) {
  const { kind } = route.params;
  const { name, prompt, items, selfHarmItem, asksDifficulty } = INSTRUMENTS[kind];
  const { confirm } = useDialogs();
  const toast = useToast();
  const [helpShown, setHelpShown] = useState(false);
  const draft = useDraftForm({
    draftId: `questionnaire:${kind}`,
    schema,
    initial: { answers: items.map(() => null), difficulty: null },
  });
  const { control, setValue, getValues } = draft.form;
  const [answers, difficulty] = useWatch({ control, name: ['answers', 'difficulty'] });
  const unanswered = items.flatMap((_, index) => (answers[index] === null ? `${index + 1}` : []));

  // Stable handlers let an answer re-render only its own card.
  const questions = useMemo(
    () =>
      items.map((item, itemIndex) => ({
        item,
        onChange: (value: number | null) => {
          const nextAnswers = getValues('answers').map((answer, index) =>
            index === itemIndex ? value : answer,
          );
          setValue('answers', nextAnswers);
          if (itemIndex === selfHarmItem)
            setHelpShown(callsForHelp({ kind, answers: nextAnswers }));
        },
      })),
    [items, kind, selfHarmItem, getValues, setValue],
  );

  const acceptsGaps = async () =>
    unanswered.length === 0 ||
    confirm({
      title: `Save without ${unanswered.length === 1 ? 'question' : 'questions'} ${listed(unanswered)}?`,
      message:
        unanswered.length > MOST_UNANSWERED
          ? `Your answers are kept, but with more than ${MOST_UNANSWERED} left out there is no score.`
          : 'The score will be estimated from your other answers.',
      confirmLabel: 'Save as it is',
      cancelLabel: 'Keep answering',
    });

  async function save() {
    let added: Questionnaire | undefined;
    const saved = await draft.save(async (tx, filled) => {
      added = await saveQuestionnaire(tx, { kind, ...filled });
    }, acceptsGaps);
    if (!saved || !added) return;
    navigation.replace('QuestionnaireResult', { id: added.id, day: added.day });
    toast('Answers saved');
  }

  async function close() {
    if (await draft.mayClose()) navigation.goBack();
  }

  return (
    <Screen
      title={name}
      onClose={() => void close()}
      actions={
        <Text
          variant="caption"
          tone="muted"
        >{`${items.length - unanswered.length} of ${items.length} answered`}</Text>
      }
      footer={
        <Button
          label="Save answers"
          busy={draft.saving}
          disabled={unanswered.length === items.length}
          onPress={() => void save()}
        />
      }
    >
      {draft.restored && <DraftNotice onDiscard={draft.discard} />}
      <Text variant="figure" heading={2}>
        {prompt}
      </Text>
      {questions.map(({ item, onChange }, index) => (
        <QuestionCard
          key={item}
          caption={`Question ${index + 1}`}
          question={item}
          choices={ANSWER_NAMES}
          value={answers[index] ?? null}
          onChange={onChange}
        />
      ))}
      {callsForHelp({ kind, answers }) && <HelpCard />}
      {asksDifficulty && (
        <QuestionCard
          caption="Not part of the score"
          question={DIFFICULTY_QUESTION}
          choices={DIFFICULTY_NAMES}
          value={difficulty}
          onChange={(value) => setValue('difficulty', value)}
        />
      )}
      <Text variant="caption" tone="muted">
        {CREDIT}
      </Text>
      {helpShown && <HelpDialog onClose={() => setHelpShown(false)} />}
    </Screen>
  );
}
