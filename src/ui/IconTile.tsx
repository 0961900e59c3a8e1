import { View } from 'react-native';
import { Icon, type IconGlyph } from './Icon';
import { useTheme } from './theme';
import { TINTS, type Tint } from './tints';

interface Props {
  icon: IconGlyph;
  tone?: Tint;
  large?: boolean;
}

export function IconTile({ icon, tone = 'accent', large }: Props) {
  const { colors, radii } = useTheme();
  const side = large ? 64 : 40;
  return (
    <View
      style={{
        width: side,
        height: side,
        borderRadius: large ? radii.card : radii.control,
        backgroundColor: colors[TINTS[tone].fill],
        alignItems: 'center',
        justifyContent: 'center',
      }}
    >
      <Icon icon={icon} tone={TINTS[tone].ink} size={side / 2} />
    </View>
  );
}
