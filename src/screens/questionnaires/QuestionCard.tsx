import { memo } from 'react';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { RadioList } from '@/ui/RadioList';
import { Row } from '@/ui/Row';
import { Text } from '@/ui/Text';
import { size, spacing } from '@/ui/theme';

interface Props {
  caption: string;
  question: string;
  choices: readonly string[];
  value: number | null;
  onChange: (value: number | null) => void;
}

export const QuestionCard = memo(function QuestionCard({
  caption,
  question,
  choices,
  value,
  onChange,
}: Props) {
  return (
    <Card gap="none" style={{ paddingTop: 0, paddingBottom: spacing.xs }}>
      {/* As tall as its button, so that the answers do not move under a finger when that appears. */}
      <Row wrap={false} justify="space-between" style={{ minHeight: size.target }}>
        <Text variant="caption" tone="muted">
          {caption}
        </Text>
        {value !== null && (
          <Button
            label="Clear"
            name={`Clear answer: ${question}`}
            variant="text"
            size="small"
            tone="muted"
            onPress={() => onChange(null)}
          />
        )}
      </Row>
      <Text variant="headline" heading={3} style={{ marginBottom: spacing.xs }}>
        {question}
      </Text>
      <RadioList
        label={question}
        options={choices.map((label, index) => ({ label, value: index }))}
        value={value}
        onChange={onChange}
      />
    </Card>
  );
});
