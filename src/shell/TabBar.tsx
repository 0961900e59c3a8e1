import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import Calendar from 'lucide-react-native/icons/calendar';
import ChartLine from 'lucide-react-native/icons/chart-line';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pill from 'lucide-react-native/icons/pill';
import Sun from 'lucide-react-native/icons/sun';
import { memo, useCallback, useState } from 'react';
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
  const [pendingName, setPendingName] = useState<string>();
  const selectedName = pendingName ?? state.routes[state.index]?.name;
  const openTab = useCallback(
    (name: string) => {
      setPendingName(name);
      afterPaint(() => {
        navigation.navigate(name);
        setPendingName(undefined);
      });
    },
    [navigation],
  );
  const clearOfEdges = rail
    ? { paddingTop: insets.top + 16, paddingLeft: insets.left }
    : { paddingBottom: insets.bottom, paddingLeft: insets.left, paddingRight: insets.right };

  return (
    <View role="navigation" style={[rail ? styles.rail : styles.bar, clearOfEdges]}>
      <View role="tablist" style={!rail && styles.across}>
        {state.routes.map(({ key, name }) => (
          <TabButton
            key={key}
            name={name}
            isSelected={name === selectedName}
            rail={rail}
            onOpen={openTab}
          />
        ))}
      </View>
    </View>
  );
}

interface TabButtonProps {
  name: string;
  isSelected: boolean;
  rail: boolean;
  onOpen: (name: string) => void;
}

const TabButton = memo(function TabButton({ name, isSelected, rail, onOpen }: TabButtonProps) {
  const styles = useStyles();
  const tone = isSelected ? 'accent' : 'muted';
  return (
    <Touchable
      role="tab"
      showsPressFirst={false}
      aria-label={name}
      aria-selected={isSelected}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={name}
      onPress={() => onOpen(name)}
      style={[styles.tab, rail ? styles.railTab : styles.barTab]}
    >
      <View style={[styles.pill, isSelected && styles.selected]}>
        <Icon icon={ICONS[name as keyof TabParams]} tone={tone} size={size.tabIcon} />
      </View>
      <Text variant="small" tone={tone} maxFontSizeMultiplier={1.4} style={!rail && styles.label}>
        {name}
      </Text>
    </Touchable>
  );
});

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
  selected: { backgroundColor: colors.accentSoft },
  // Five names share one line, so they cannot double in size. iOS enlarges one on a long press.
  label: { fontSize: 12, lineHeight: 16 },
}));
