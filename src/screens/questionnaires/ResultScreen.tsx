import Trash from 'lucide-react-native/icons/trash';
import { deleteQuestionnaire } from '@/diary/questionnaires';
import {
  ANSWER_NAMES,
  CREDIT,
  DIFFICULTY_NAMES,
  DIFFICULTY_QUESTION,
  INSTRUMENTS,
} from '@/domain/questionnaires/instruments';
import type { Questionnaire } from '@/domain/questionnaires/schema';
import { callsForHelp, MOST_UNANSWERED, scoreOf } from '@/domain/questionnaires/scoring';
import { counted } from '@/domain/text/words';
import { oneDay } from '@/domain/time/days';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { useDialogs } from '@/ui/dialogs';
import { EmptyState } from '@/ui/EmptyState';
import { IconButton } from '@/ui/IconButton';
import { Loading } from '@/ui/Loading';
import { PageTitle } from '@/ui/PageTitle';
import { Row } from '@/ui/Row';
import { Screen } from '@/ui/Screen';
import { Stack } from '@/ui/Stack';
import { Stat } from '@/ui/Stat';
import { Text } from '@/ui/Text';
import { spacing } from '@/ui/theme';
import { useToast } from '@/ui/toast';
import { useFormats, useToday } from '../common/device';
import { useHistory } from '../common/diary';
import type { ScreenProps } from '../common/navigation';
import { useWrite } from '../common/useWrite';
import { HelpCard } from './HelpOffer';

export function ResultScreen({ navigation, route }: ScreenProps<'QuestionnaireResult'>) {
  const { id, day } = route.params;
  const date = useFormats().longDate(day, useToday());
  const { confirm } = useDialogs();
  const toast = useToast();
  const write = useWrite();
  const history = useHistory('questionnaires', oneDay(day));
  const filled = history?.entries.find((each) => each.id === id);

  if (!filled) {
    return (
      <Screen title="Questionnaire" onBack={navigation.goBack}>
        {history ? <EmptyState title="These answers are no longer in your diary" /> : <Loading />}
      </Screen>
    );
  }

  const { name, prompt, items, asksDifficulty } = INSTRUMENTS[filled.kind];
  const remove = async () => {
    const sure = await confirm({
      title: 'Delete these answers?',
      message: `The ${name} of ${date} will be removed for good.`,
      confirmLabel: 'Delete',
      destructive: true,
    });
    if (!sure || !(await write((tx) => deleteQuestionnaire(tx, filled)))) return;
    navigation.goBack();
    toast('Answers deleted');
  };

  return (
    <Screen
      title="Questionnaire"
      onBack={navigation.goBack}
      actions={<IconButton icon={Trash} label="Delete answers" onPress={() => void remove()} />}
      footer={<Button label="Done" onPress={navigation.goBack} />}
    >
      <PageTitle title={name} subtitle={date} />
      {callsForHelp(filled) && <HelpCard />}
      <ScoreCard filled={filled} />
      <Card divided title="Your answers" subtitle={prompt}>
        {items.map((item, index) => (
          <AnswerRow
            key={item}
            question={`${index + 1}. ${item}`}
            names={ANSWER_NAMES}
            answer={filled.answers[index] ?? null}
          />
        ))}
        {asksDifficulty && (
          <AnswerRow
            question={DIFFICULTY_QUESTION}
            names={DIFFICULTY_NAMES}
            answer={filled.difficulty}
          />
        )}
      </Card>
      <Text variant="caption" tone="muted">
        {CREDIT}
      </Text>
    </Screen>
  );
}

function ScoreCard({ filled }: { filled: Questionnaire }) {
  const score = scoreOf(filled);
  if (!score)
    return (
      <Card
        title="No score"
        subtitle={`More than ${MOST_UNANSWERED} questions were left unanswered.`}
      />
    );
  return (
    <Card>
      <Row gap="xl">
        <Stat figure={`${score.total} of ${score.max}`} caption="Score" />
        <Stat figure={score.band} caption="Band" />
      </Row>
      {score.unanswered > 0 && (
        <Text variant="caption">{`Estimated: ${counted(score.unanswered, 'unanswered question')} counted as the mean of the rest.`}</Text>
      )}
      <Text variant="caption" tone="muted">
        The band is the questionnaire’s own name for this range of scores. It is not a diagnosis.
      </Text>
    </Card>
  );
}

interface AnswerProps {
  question: string;
  names: readonly string[];
  answer: number | null;
}

function AnswerRow({ question, names, answer }: AnswerProps) {
  return (
    <Stack accessible gap="xxs" style={{ paddingVertical: spacing.md }}>
      <Text tone="muted">{question}</Text>
      <Text variant="bodyStrong">{answer === null ? 'Not answered' : names[answer]}</Text>
    </Stack>
  );
}
