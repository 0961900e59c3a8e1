import { View } from 'react-native';
import { Icon, type IconGlyph } from './Icon';
import { Text } from './Text';
import { makeStyles } from './theme';

const INKS = { plain: 'text', soft: 'accent', solid: 'onAccent' } as const;

interface Props {
  label: string;
  icon?: IconGlyph;
  look?: keyof typeof INKS;
}

/** A chip as it is drawn, with the margin that makes it a full-size target. */
export function ChipShape({ label, icon, look = 'plain' }: Props) {
  const styles = useStyles();
  return (
    <View style={[styles.chip, styles[look]]}>
      {icon && <Icon icon={icon} tone={INKS[look]} size={16} />}
      <Text variant={look === 'plain' ? 'control' : 'label'} tone={INKS[look]}>
        {label}
      </Text>
    </View>
  );
}

const useStyles = makeStyles(({ colors, size, spacing }) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: size.chipDrawn,
    minWidth: size.target,
    marginVertical: (size.target - size.chipDrawn) / 2,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: size.target / 2,
    borderWidth: 1,
  },
  plain: { borderColor: colors.outline },
  soft: { borderColor: colors.accent, backgroundColor: colors.accentSoft },
  solid: { borderColor: colors.accent, backgroundColor: colors.accent },
}));
