import Plus from 'lucide-react-native/icons/plus';
import { useMemo, useState } from 'react';
import { sideEffectChoices, withSideEffect } from '@/domain/checkIns/sideEffects';
import { CHECK_IN_LIMITS } from '@/domain/checkIns/terms';
import { text } from '@/domain/fields';
import { lastDays } from '@/domain/time/days';
import { Button } from '@/ui/Button';
import { Chip } from '@/ui/Chip';
import { Dialog } from '@/ui/Dialog';
import { Row } from '@/ui/Row';
import { Stack } from '@/ui/Stack';
import { Text } from '@/ui/Text';
import { TextField } from '@/ui/TextField';
import { useToday } from '../common/device';
import { useHistory } from '../common/diary';

const DAYS_REMEMBERED = 365;
const ownName = text(CHECK_IN_LIMITS.sideEffect);

interface Props {
  chosen: string[];
  onChange: (chosen: string[]) => void;
}

export function SideEffects(props: Props) {
  const history = useHistory('checkIns', lastDays(DAYS_REMEMBERED, useToday()));
  const { all, atHand } = useMemo(() => sideEffectChoices(history?.entries ?? []), [history]);
  const [browsing, setBrowsing] = useState(false);
  return (
    <Stack gap="none">
      <Row justify="space-between">
        <Text>Side effects</Text>
        <Button
          label="Add"
          name="Add a side effect"
          icon={Plus}
          variant="text"
          size="small"
          onPress={() => setBrowsing(true)}
        />
      </Row>
      <Chips {...props} offered={atHand} />
      {browsing && <AllSideEffects {...props} offered={all} onClose={() => setBrowsing(false)} />}
    </Stack>
  );
}

type ChoiceProps = Props & { offered: string[] };

function Chips({ offered, chosen, onChange }: ChoiceProps) {
  // A name of the person's own stays in view once unticked, so that a slip costs no retyping.
  const [unticked, setUnticked] = useState<string[]>([]);
  const toggle = (name: string) => {
    if (!chosen.includes(name)) return onChange([...chosen, name]);
    setUnticked([...new Set([...unticked, ...chosen])]);
    onChange(chosen.filter((each) => each !== name));
  };
  return (
    <Row role="group" aria-label="Side effects" style={{ rowGap: 0 }}>
      {[...new Set([...offered, ...unticked, ...chosen])].map((name) => (
        <Chip
          key={name}
          label={name}
          selected={chosen.includes(name)}
          onPress={() => toggle(name)}
        />
      ))}
    </Row>
  );
}

function AllSideEffects({ onClose, ...choice }: ChoiceProps & { onClose: () => void }) {
  const [typed, setTyped] = useState('');
  const error = ownName.safeParse(typed).error?.issues[0]?.message;
  // Every way out keeps what was typed.
  const finish = () => {
    if (error) return;
    choice.onChange(withSideEffect(choice.chosen, typed, choice.offered));
    onClose();
  };
  return (
    <Dialog title="Side effects" onClose={finish} footer={<Button label="Done" onPress={finish} />}>
      <Chips {...choice} />
      <TextField
        label="Something else"
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={finish}
        enterKeyHint="done"
        limit={CHECK_IN_LIMITS.sideEffect}
        error={error}
      />
    </Dialog>
  );
}
