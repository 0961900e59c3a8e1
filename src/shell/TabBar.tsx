import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import Calendar from 'lucide-react-native/icons/calendar';
import ChartLine from 'lucide-react-native/icons/chart-line';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pill from 'lucide-react-native/icons/pill';
import Sun from 'lucide-react-native/icons/sun';
import { useState } from 'react';
import { View } from 'react-native';
import type { TabParams } from '@/screens/common/navigation';
import { afterPaint } from '@/ui/afterPaint';
import { Icon, type IconGlyph } from '@/ui/Icon';
import { Text } from '@/ui/Text';
import { makeStyles, size } from '@/ui/theme';
import { Touchable } from '@/ui/Touchable';

const ICONS: Record<keyof TabParams, IconGlyph> = {
  Today: Sun,
  Visits: Calendar,
  Meds: Pill,
  Mood: ChartLine,
  More: Ellipsis,
};

export function TabBar({ state, navigation, insets, rail }: BottomTabBarProps & { rail: boolean }) {
  const styles = useStyles();
  // A tab lights up as it is tapped, ahead of its screen.
  const [tapped, setTapped] = useState<number>();
  const open = (name: string, index: number) => {
    setTapped(index);
    afterPaint(() => {
      navigation.navigate(name);
      setTapped(undefined);
    });
  };
  const clearOfEdges = rail
    ? { paddingTop: insets.top + 16, paddingLeft: insets.left }
    : { paddingBottom: insets.bottom, paddingLeft: insets.left, paddingRight: insets.right };

  return (
    <View role="navigation" style={[rail ? styles.rail : styles.bar, clearOfEdges]}>
      <View role="tablist" style={!rail && styles.across}>
        {state.routes.map(({ key, name }, index) => {
          const chosen = index === (tapped ?? state.index);
          const tone = chosen ? 'accent' : 'muted';
          return (
            <Touchable
              key={key}
              role="tab"
              aria-label={name}
              aria-selected={chosen}
              accessibilityShowsLargeContentViewer
              accessibilityLargeContentTitle={name}
              onPress={() => open(name, index)}
              style={[styles.tab, rail ? styles.railTab : styles.barTab]}
            >
              <View style={[styles.pill, chosen && styles.chosen]}>
                <Icon icon={ICONS[name as keyof TabParams]} tone={tone} size={size.tabIcon} />
              </View>
              <Text
                variant="small"
                tone={tone}
                maxFontSizeMultiplier={1.4}
                style={!rail && styles.label}
              >
                {name}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors, radii, spacing }) => ({
  bar: { backgroundColor: colors.surface, borderTopWidth: 1, borderColor: colors.divider },
  rail: { backgroundColor: colors.surface, borderRightWidth: 1, borderColor: colors.divider },
  across: { flexDirection: 'row' },
  tab: { alignItems: 'center', gap: spacing.xxs, outlineOffset: -2 },
  barTab: { flex: 1, paddingVertical: 6 },
  railTab: { paddingVertical: spacing.md, paddingHorizontal: spacing.lg },
  pill: {
    width: 56,
    height: 32,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  chosen: { backgroundColor: colors.accentSoft },
  // Five names share one line, so they cannot double in size. iOS enlarges one on a long press.
  label: { fontSize: 12, lineHeight: 16 },
}));
