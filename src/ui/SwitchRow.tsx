import { View } from 'react-native';
import { makeStyles } from './theme';
import { ToggleRow, type ToggleProps } from './ToggleRow';

export function SwitchRow(props: ToggleProps) {
  const styles = useStyles();
  return (
    <ToggleRow {...props} role="switch">
      <View style={[styles.track, props.value && styles.trackOn]}>
        <View style={[styles.thumb, props.value && styles.thumbOn]} />
      </View>
    </ToggleRow>
  );
}

const useStyles = makeStyles(({ colors, radii }) => ({
  track: {
    width: 50,
    height: 30,
    paddingHorizontal: 4,
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 1.5,
    borderColor: colors.outline,
    backgroundColor: colors.sunken,
  },
  trackOn: {
    paddingHorizontal: 2,
    alignItems: 'flex-end',
    borderColor: colors.accent,
    backgroundColor: colors.accent,
  },
  thumb: { width: 18, height: 18, borderRadius: radii.pill, backgroundColor: colors.outline },
  thumbOn: { width: 24, height: 24, backgroundColor: colors.onAccent },
}));
