import { useState } from 'react';
import { describeUnusable, type Unusable } from '@/domain/imports/reading';
import { counted } from '@/domain/text/words';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { Text } from '@/ui/Text';

const SHOWN_AT_FIRST = 5;
const SHOWN_PER_PRESS = 50;

export function UnusableRows({ rows }: { rows: readonly Unusable[] }) {
  const [shown, setShown] = useState(SHOWN_AT_FIRST);
  return (
    <Card
      title={`${counted(rows.length, 'row')} cannot be used`}
      subtitle="You can correct the file and import it again. Nothing is added twice."
    >
      {rows.slice(0, shown).map((row, index) => (
        <Text key={index}>{describeUnusable(row)}</Text>
      ))}
      {rows.length > shown && (
        <Button
          label="Show more rows"
          variant="text"
          size="small"
          onPress={() => setShown(shown + SHOWN_PER_PRESS)}
        />
      )}
    </Card>
  );
}
