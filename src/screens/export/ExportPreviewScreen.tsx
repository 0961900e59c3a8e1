import { useMemo, useState } from 'react';
import type { Scope } from '@/domain/summary/scope';
import { useNow } from '../common/device';
import type { ScreenProps } from '../common/navigation';
import { ReportPreview } from './ReportPreview';

export function ExportPreviewScreen({ navigation, route }: ScreenProps<'ExportPreview'>) {
  const { range, contents } = route.params;
  const [now] = useState(useNow());
  const scope = useMemo((): Scope => ({ purpose: 'export', range }), [range]);
  return (
    <ReportPreview
      title="Preview"
      scope={scope}
      contents={contents}
      now={now}
      onChange={navigation.goBack}
    />
  );
}
