import { useNavigation } from '@react-navigation/native';
import FileText from 'lucide-react-native/icons/file-text';
import Share from 'lucide-react-native/icons/share';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import type { Contents } from '@/domain/summary/contents';
import type { Scope } from '@/domain/summary/scope';
import type { Now } from '@/domain/time/wallClock';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { IconButton } from '@/ui/IconButton';
import { Loading } from '@/ui/Loading';
import { Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';
import { makeStyles } from '@/ui/theme';
import { useShareDocument } from '../common/useShareDocument';
import { useReport } from './useReport';

interface Props {
  title: string;
  scope: Scope;
  contents: Contents;
  now: Now;
  /** Leads to where the choices are made. */
  onChange: () => void;
  /** Goes above the pages. */
  children?: ReactNode;
}

/** The pages as they will be shared, and the button that shares those very pages. */
export function ReportPreview({ title, scope, contents, now, onChange, children }: Props) {
  const styles = useStyles();
  const navigation = useNavigation();
  const report = useReport(scope, contents, now);
  const { share, busy } = useShareDocument();
  const [zoomed, setZoomed] = useState(false);
  const ready = report && 'document' in report ? report : undefined;
  const inBrowser = ready?.documents.viaPrintDialog;

  return (
    <Screen
      wide
      title={title}
      onBack={navigation.goBack}
      actions={
        inBrowser && (
          <IconButton
            icon={zoomed ? ZoomOut : ZoomIn}
            label={zoomed ? 'Zoom out' : 'Zoom in'}
            onPress={() => setZoomed(!zoomed)}
          />
        )
      }
      footer={
        (ready || !report) && (
          <Button
            label="Share PDF"
            icon={Share}
            size="large"
            busy={busy}
            disabled={!ready}
            onPress={() => ready && void share(ready.document)}
          />
        )
      }
    >
      {children}
      {!report && <Loading label="Making the preview" />}
      {report && 'refusal' in report && (
        <EmptyState icon={FileText} {...report.refusal}>
          <Button label="Change choices" variant="outline" onPress={onChange} />
        </EmptyState>
      )}
      {ready && (
        <View style={styles.pages}>
          <ready.documents.Preview document={ready.document} label="PDF preview" zoomed={zoomed} />
        </View>
      )}
      {ready && (
        <Text variant="caption" tone="muted" align="center">
          {inBrowser && 'Choose “Save as PDF” in the print dialog. '}
          Anyone who has the file can read it.
        </Text>
      )}
    </Screen>
  );
}

const useStyles = makeStyles(({ radii }) => ({
  pages: { flexGrow: 1, minHeight: 280, borderRadius: radii.control, overflow: 'hidden' },
}));
