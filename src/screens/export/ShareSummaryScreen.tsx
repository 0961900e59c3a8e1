import { useMemo, useState } from 'react';
import { SUMMARY_CONTENTS } from '@/domain/summary/contents';
import { visitAtHand, visitScope } from '@/domain/summary/scope';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { Dialog } from '@/ui/Dialog';
import { ListRow } from '@/ui/ListRow';
import { useNow } from '../common/device';
import { useRecord, useRecords } from '../common/diary';
import type { ScreenProps } from '../common/navigation';
import { ContentsChoices, leftOutText } from './ContentsChoices';
import { ReportPreview } from './ReportPreview';

export function ShareSummaryScreen({ navigation, route }: ScreenProps<'ShareSummary'>) {
  const { visitId, contents = SUMMARY_CONTENTS } = route.params ?? {};
  // The pages would otherwise be made anew, and jump to the top, every minute.
  const [now] = useState(useNow());
  const [isChoosing, setChoosing] = useState(false);
  const visits = useRecords('visits');
  const visit = useRecord('visits', visitId);
  const scope = useMemo(
    () => visitScope(visits, visit ?? visitAtHand(visits, now), now),
    [visits, visit, now],
  );
  const choose = () => setChoosing(true);
  const close = () => setChoosing(false);

  return (
    <ReportPreview
      title="Share summary"
      scope={scope}
      contents={contents}
      now={now}
      onChange={choose}
    >
      <Card divided>
        <ListRow title="Choose what to include" subtitle={leftOutText(contents)} onPress={choose} />
      </Card>
      {isChoosing && (
        <Dialog
          title="What to include"
          onClose={close}
          footer={<Button label="Done" onPress={close} />}
        >
          <ContentsChoices
            purpose="visit"
            value={contents}
            onChange={(chosen) => navigation.setParams({ contents: chosen })}
          />
        </Dialog>
      )}
    </ReportPreview>
  );
}
