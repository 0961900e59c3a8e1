import { Platform } from 'react-native';
import { Card } from '@/ui/Card';
import { PageTitle } from '@/ui/PageTitle';
import { Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';
import { version } from '../../../package.json';
import type { ScreenProps } from '../common/navigation';

const inBrowser = Platform.OS === 'web';

const TOPICS = {
  'Your diary stays here': [
    'There is no account and no server. The diary works offline, and none of it leaves this device unless you share, export or back it up yourself.',
    inBrowser
      ? 'It is stored in this browser, for this address. Clearing the site’s data erases it, so keep a backup.'
      : 'Your phone’s own backup cannot bring it back. Removing the app erases it, so keep a backup.',
  ],
  'It is encrypted': [
    'Every entry, draft and photo is encrypted with AES-256 before it is stored.',
    inBrowser
      ? 'Without a lock, anyone who can use this browser can open the diary. A passphrase keeps them out.'
      : 'The key is kept in your phone’s secure storage. With a passcode, the key is locked as well.',
    'Nobody can recover a forgotten passcode. A PDF or a raw export is not encrypted.',
  ],
  'What is sent': [
    'Crash reports are off unless you turn them on. They hold the kind of error and its place in the code, and nothing that you wrote.',
    inBrowser
      ? 'Prescriptions are read in this browser. The photo is never uploaded.'
      : 'Prescriptions are read on this phone by Google’s ML Kit. It sends Google usage figures and device details, never the photo or its text.',
    'Reminders never name a medication or a clinic.',
  ],
  'A diary, not a doctor': [
    'It keeps what you tell it. It does not diagnose, judge risk or advise on a dose. Ask your prescriber before you change a medication.',
    'In an emergency, call your local emergency number. Help now, on Today, lists crisis lines.',
  ],
};

export function AboutScreen({ navigation }: ScreenProps<'About'>) {
  return (
    <Screen title="About and privacy" onBack={() => navigation.goBack()}>
      <PageTitle title="Mental Care Diary" subtitle={`Version ${version}`} />
      {Object.entries(TOPICS).map(([title, paragraphs]) => (
        <Card key={title} title={title}>
          {paragraphs.map((paragraph) => (
            <Text key={paragraph}>{paragraph}</Text>
          ))}
        </Card>
      ))}
    </Screen>
  );
}
