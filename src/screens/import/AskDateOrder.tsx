import { useState } from 'react';
import type { DateOrder } from '@/domain/imports/cells/dates';
import type { Day } from '@/domain/time/days';
import { Card } from '@/ui/Card';
import { RadioList } from '@/ui/RadioList';
import { useFormats } from '../common/device';
import { StepScreen } from './StepScreen';
import type { ImportFlow } from './useImportFlow';

interface Props extends Record<DateOrder, Day> {
  flow: ImportFlow;
  written: string;
}

export function AskDateOrder({ flow, written, dayFirst, monthFirst }: Props) {
  const formats = useFormats();
  const [dateOrder, setDateOrder] = useState(flow.lastReplies.dateOrder);
  return (
    <StepScreen
      flow={flow}
      action={{
        label: 'Continue',
        disabled: !dateOrder,
        onPress: () => void flow.reply({ dateOrder }),
      }}
    >
      <Card
        title={`Which day is ${written}?`}
        subtitle="The dates in this file can be read two ways."
      >
        <RadioList<DateOrder>
          label="Date order"
          options={[
            { value: 'dayFirst', label: formats.longDate(dayFirst), hint: 'Day first' },
            { value: 'monthFirst', label: formats.longDate(monthFirst), hint: 'Month first' },
          ]}
          value={dateOrder}
          onChange={setDateOrder}
        />
      </Card>
    </StepScreen>
  );
}
