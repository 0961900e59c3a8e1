import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import { StyleSheet, View } from 'react-native';
import { IconTile } from '@/ui/IconTile';
import { makeStyles } from '@/ui/theme';

/** What the app switcher shows, and the first frame on return. */
export function Cover() {
  const styles = useStyles();
  return (
    <View
      accessible
      role="img"
      aria-label="Diary hidden"
      style={[StyleSheet.absoluteFill, styles.cover]}
    >
      <IconTile icon={LockKeyhole} large />
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  cover: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.bg },
}));
