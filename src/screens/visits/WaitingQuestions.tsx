import X from 'lucide-react-native/icons/x';
import { addQuestion, removeQuestion } from '@/diary/visits';
import type { Question } from '@/domain/visits/schema';
import { Card } from '@/ui/Card';
import { IconButton } from '@/ui/IconButton';
import { Row } from '@/ui/Row';
import { Text } from '@/ui/Text';
import { useToast } from '@/ui/toast';
import { useRecords } from '../common/diary';
import { useWrite } from '../common/useWrite';

export function WaitingQuestions() {
  const questions = useRecords('questions');
  const write = useWrite();
  const toast = useToast();
  if (questions.length === 0) return null;

  async function remove({ id, text }: Question) {
    if (!(await write((tx) => removeQuestion(tx, id)))) return;
    toast('Question removed', {
      label: 'Undo',
      onPress: () => void write((tx) => addQuestion(tx, text)),
    });
  }

  return (
    <Card divided title="Waiting for a visit" subtitle="These join the next visit that you add.">
      {questions.map((question) => (
        <Row key={question.id} wrap={false} justify="space-between">
          <Text>{question.text}</Text>
          <IconButton
            icon={X}
            tone="muted"
            label={`Remove ${question.text}`}
            onPress={() => void remove(question)}
          />
        </Row>
      ))}
    </Card>
  );
}
