import { startTransition, useState } from 'react';
import { Segmented } from '@/ui/Segmented';
import { type Span, SPANS } from './useTimeline';

interface Props {
  initialSpan: Span;
  onChange: (span: Span) => void;
}

/** Renders the selection immediately. `onChange` runs in a transition, as it re-renders the graph. */
export function RangeSelector({ initialSpan, onChange }: Props) {
  const [selectedSpan, setSelectedSpan] = useState(initialSpan);

  function selectSpan(span: Span) {
    setSelectedSpan(span);
    startTransition(() => onChange(span));
  }

  return (
    <Segmented
      label="Range"
      options={SPANS}
      value={selectedSpan}
      onChange={selectSpan}
      showsPressFirst={false}
    />
  );
}
