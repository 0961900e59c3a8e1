import Check from 'lucide-react-native/icons/check';
import Contrast from 'lucide-react-native/icons/contrast';
import FileX from 'lucide-react-native/icons/file-x';
import Minus from 'lucide-react-native/icons/minus';
import { View } from 'react-native';
import type { Dose, DoseStatus } from '@/domain/doses/doses';
import { DOSE_STATUS_NAMES } from '@/domain/doses/words';
import { weekdaysOf } from '@/domain/medications/words';
import { type DayRange, eachDay, weekdayOf } from '@/domain/time/days';
import { Icon, type IconGlyph } from '@/ui/Icon';
import { Text } from '@/ui/Text';
import { makeStyles } from '@/ui/theme';
import { useFormats } from '../../common/device';

/** Partly: some of the day's doses were taken and some were not. */
export type Mark = DoseStatus | 'partly';

const ICONS: Partial<Record<Mark, IconGlyph>> = {
  taken: Check,
  partly: Contrast,
  skipped: Minus,
  unreadable: FileX,
};

export function markOf(doses: readonly Dose[]): Mark {
  const settled = doses.map(({ status }) => status).filter((status) => status !== 'pending');
  if (settled.includes('taken')) return new Set(settled).size > 1 ? 'partly' : 'taken';
  return settled.find((status) => status !== 'skipped') ?? settled[0] ?? 'pending';
}

export function MarkCell({ mark, date, today }: { mark: Mark; date?: number; today?: boolean }) {
  const styles = useStyles();
  const icon = ICONS[mark];
  const isSolid = today && mark === 'taken';
  const ink = mark === 'taken' || mark === 'partly' ? 'accent' : 'muted';
  return (
    <View
      style={[
        styles.cell,
        date === undefined && styles.key,
        styles[mark],
        today && styles.today,
        isSolid && styles.solid,
      ]}
    >
      {date !== undefined && (
        <Text variant="small" tone={isSolid ? 'onAccent' : ink} style={styles.date}>
          {date}
        </Text>
      )}
      {icon && <Icon icon={icon} tone={isSolid ? 'onAccent' : ink} size={12} />}
    </View>
  );
}

/** A calendar of a range that ends today. Each day's state differs by shape as well as colour. */
export function DayGrid({ range, doses }: { range: DayRange; doses: readonly Dose[] }) {
  const styles = useStyles();
  const formats = useFormats();
  const week = weekdaysOf(formats);
  const blanks = week.findIndex(({ weekday }) => weekday === weekdayOf(range.from));

  return (
    <View style={styles.grid}>
      {week.map(({ weekday, name }) => (
        <View key={weekday} aria-hidden style={styles.column}>
          <Text variant="axis" tone="muted" align="center" numberOfLines={1} ellipsizeMode="clip">
            {name}
          </Text>
        </View>
      ))}
      {week.slice(0, blanks).map(({ weekday }) => (
        <View key={weekday} style={styles.column} />
      ))}
      {eachDay(range).map((day) => {
        const due = doses.filter((dose) => dose.day === day);
        const said = due.map(({ status }) => DOSE_STATUS_NAMES[status]).join(', ') || 'No doses';
        return (
          <View
            key={day}
            accessible
            role="img"
            aria-label={`${formats.weekdayDate(day, range.to)}: ${said}`}
            style={styles.column}
          >
            <MarkCell mark={markOf(due)} date={Number(day.slice(8))} today={day === range.to} />
          </View>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles(({ colors, radii, spacing }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -spacing.xxs },
  column: { width: '14.28%', padding: spacing.xxs },
  cell: {
    flexGrow: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'center',
    columnGap: spacing.xxs,
    minHeight: 28,
    borderRadius: radii.cell,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  date: { flexShrink: 0, maxWidth: '200%' },
  key: { flexGrow: 0, width: 18, minHeight: 18, borderRadius: 5 },
  taken: { backgroundColor: colors.accentSoft },
  partly: { borderColor: colors.accent },
  skipped: { backgroundColor: colors.sunken, borderColor: colors.outline },
  missed: { borderColor: colors.outline, borderStyle: 'dashed' },
  unreadable: { backgroundColor: colors.noticeSoft },
  pending: {},
  today: { borderColor: colors.accent },
  solid: { backgroundColor: colors.accent },
}));
