import { CommonActions, useNavigation } from '@react-navigation/native';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Bell from 'lucide-react-native/icons/bell';
import FileText from 'lucide-react-native/icons/file-text';
import Import from 'lucide-react-native/icons/import';
import Info from 'lucide-react-native/icons/info';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import Lock from 'lucide-react-native/icons/lock';
import Search from 'lucide-react-native/icons/search';
import Share from 'lucide-react-native/icons/share';
import Sheet from 'lucide-react-native/icons/sheet';
import Trash from 'lucide-react-native/icons/trash';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { Columns } from '@/ui/Columns';
import type { IconGlyph } from '@/ui/Icon';
import { IconTile } from '@/ui/IconTile';
import { ListRow } from '@/ui/ListRow';
import { Screen } from '@/ui/Screen';
import { Section } from '@/ui/Section';
import { BackupRow } from '../backup/BackupRow';
import { CrashReportsRow } from '../crash/CrashReportsRow';
import type { Routes } from '../common/navigation';

type PlainRoute = {
  [Name in keyof Routes]: undefined extends Routes[Name] ? Name : never;
}[keyof Routes];

function Link({
  to,
  icon,
  ...words
}: {
  to: PlainRoute;
  icon: IconGlyph;
  title: string;
  subtitle?: string;
}) {
  const navigation = useNavigation();
  return (
    <ListRow
      {...words}
      leading={<IconTile icon={icon} />}
      onPress={() => navigation.dispatch(CommonActions.navigate(to))}
    />
  );
}

export function MoreScreen() {
  const navigation = useNavigation();
  return (
    <Screen wide title="More">
      <Columns>
        <>
          <Card divided>
            <Link to="Search" icon={Search} title="Search" />
            <Link
              to="HelpNow"
              icon={LifeBuoy}
              title="Help now"
              subtitle="Crisis lines, contacts and safety plan"
            />
          </Card>
          <Section title="For your doctor">
            <Card divided>
              <Link
                to="ShareSummary"
                icon={Share}
                title="Share summary"
                subtitle="Since your last visit"
              />
              <Link to="Export" icon={FileText} title="Export" subtitle="A PDF of any dates" />
            </Card>
          </Section>
          <Section title="Settings">
            <Card divided>
              <Link to="LockSettings" icon={Lock} title="Lock" subtitle="Passcode and unlocking" />
              <Link
                to="Notifications"
                icon={Bell}
                title="Notifications"
                subtitle="Reminders and their status"
              />
              <CrashReportsRow />
            </Card>
          </Section>
        </>
        <>
          <Section title="Your data">
            <Card divided>
              <BackupRow />
              <Link
                to="Restore"
                icon={ArchiveRestore}
                title="Restore"
                subtitle="From a file that you saved"
              />
              <Link
                to="Import"
                icon={Import}
                title="Import"
                subtitle="From another app or a spreadsheet"
              />
              <Link
                to="RawExport"
                icon={Sheet}
                title="Raw export"
                subtitle="Everything as CSV or JSON"
              />
              <Link to="About" icon={Info} title="About and privacy" />
            </Card>
          </Section>
          <Button
            label="Delete all data"
            icon={Trash}
            variant="text"
            tone="destructive"
            onPress={() => navigation.navigate('DeleteAll')}
          />
        </>
      </Columns>
    </Screen>
  );
}
