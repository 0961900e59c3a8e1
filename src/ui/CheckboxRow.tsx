import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';
import { Icon } from './Icon';
import { makeStyles } from './theme';
import { ToggleRow, type ToggleProps } from './ToggleRow';

export function CheckboxRow(props: ToggleProps) {
  const styles = useStyles();
  return (
    <ToggleRow {...props} role="checkbox">
      <View style={[styles.box, props.value && styles.ticked]}>
        {props.value && <Icon icon={Check} tone="onAccent" size={16} />}
      </View>
    </ToggleRow>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  box: {
    width: 22,
    height: 22,
    borderRadius: 7,
    borderWidth: 1.5,
    borderColor: colors.outline,
    alignItems: 'center',
    justifyContent: 'center',
  },
  ticked: { backgroundColor: colors.accent, borderColor: colors.accent },
}));
