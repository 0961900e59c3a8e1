import { useNavigation } from '@react-navigation/native';
import Maximize2 from 'lucide-react-native/icons/maximize-2';
import { Image, StyleSheet, View } from 'react-native';
import type { Scan } from '@/diary/prescriptions/scan';
import type { Frame } from '@/domain/prescriptions/recognised';
import { IconButton } from '@/ui/IconButton';
import { makeStyles } from '@/ui/theme';
import { usePhoto } from './usePhoto';

const TALLEST = 240;
/** In hundredths of the photo: the air between the print and its outline. */
const MARGIN = 1.2;

interface Props {
  scan: Scan;
  /** Where each medication was found. */
  marks?: { frame: Frame; doubtful: boolean }[];
}

export function ScanPreview({ scan: { prescriptionId: id, size }, marks = [] }: Props) {
  const styles = useStyles();
  const navigation = useNavigation();
  const photo = usePhoto(id);
  const aspectRatio = size.width / size.height;

  const placed = ({ left, top, width, height }: Frame) =>
    ({
      left: `${(left / size.width) * 100 - MARGIN}%`,
      top: `${(top / size.height) * 100 - MARGIN}%`,
      width: `${(width / size.width) * 100 + 2 * MARGIN}%`,
      height: `${(height / size.height) * 100 + 2 * MARGIN}%`,
    }) as const;

  return (
    <View style={styles.mount}>
      <View style={{ aspectRatio, width: '100%', maxWidth: TALLEST * aspectRatio }}>
        {photo && (
          <Image
            alt="Your prescription"
            source={{ uri: photo.uri }}
            style={StyleSheet.absoluteFill}
          />
        )}
        {marks.map(({ frame, doubtful }, place) => (
          <View key={place} style={[styles.mark, doubtful && styles.doubtful, placed(frame)]} />
        ))}
      </View>
      <View style={styles.enlarge}>
        <IconButton
          icon={Maximize2}
          label="Enlarge photo"
          variant="primary"
          onPress={() => navigation.navigate('PrescriptionPhoto', { id })}
        />
      </View>
    </View>
  );
}

// Paper is light whatever the theme, so the outlines take the dark colour of each pair.
const useStyles = makeStyles(({ colors, dark, radii, spacing }) => ({
  mount: {
    minHeight: TALLEST * 0.75,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.card,
    backgroundColor: colors.sunken,
    overflow: 'hidden',
  },
  mark: {
    position: 'absolute',
    borderWidth: 1.5,
    borderRadius: spacing.xs,
    borderColor: dark ? colors.accentSoft : colors.accent,
  },
  doubtful: { borderStyle: 'dashed', borderColor: dark ? colors.highlight : colors.notice },
  enlarge: { position: 'absolute', right: spacing.sm, bottom: spacing.sm },
}));
