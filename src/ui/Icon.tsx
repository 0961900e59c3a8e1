import type { LucideIcon } from 'lucide-react-native';
import { memo } from 'react';
import { View } from 'react-native';
import { useTheme, type ColorName } from './theme';

export type IconGlyph = LucideIcon;

interface Props {
  icon: IconGlyph;
  tone?: ColorName;
  size?: number;
}

/** Decoration only: the control or text beside it carries the meaning. */
export const Icon = memo(function Icon({ icon: Glyph, tone = 'text', size }: Props) {
  const theme = useTheme();
  return (
    <View aria-hidden>
      <Glyph
        color={theme.colors[tone]}
        size={size ?? theme.size.icon}
        strokeWidth={theme.size.iconStroke}
      />
    </View>
  );
});
