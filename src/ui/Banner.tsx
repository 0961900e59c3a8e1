import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { Button } from './Button';
import { Icon, type IconGlyph } from './Icon';
import { Row } from './Row';
import { Stack } from './Stack';
import { Text } from './Text';
import { useTheme } from './theme';
import { TINTS, type Tint } from './tints';
import { useAnnouncement } from './useAnnouncement';

interface Props {
  title?: string;
  message: string;
  tone?: Tint;
  icon?: IconGlyph;
  actions?: readonly { label: string; onPress: () => void; name?: string }[];
  /** Read out as soon as it appears, as a failure should be. */
  urgent?: boolean;
}

export function Banner({
  title,
  message,
  tone = 'notice',
  icon = CircleAlert,
  actions = [],
  urgent,
}: Props) {
  const { colors, radii, spacing } = useTheme();
  const { fill, ink } = TINTS[tone];
  useAnnouncement(urgent ? message : undefined);
  return (
    <Row
      wrap={false}
      gap="md"
      align="flex-start"
      style={{
        backgroundColor: colors[fill],
        borderRadius: radii.card,
        padding: spacing.lg,
        paddingBottom: actions.length > 0 ? spacing.xs : spacing.lg,
      }}
    >
      <Icon icon={icon} tone={ink} />
      <Stack gap="xxs" style={{ flex: 1 }}>
        {!!title && <Text variant="bodyStrong">{title}</Text>}
        <Text role={urgent ? 'alert' : undefined}>{message}</Text>
        {actions.length > 0 && (
          <Row gap="md" style={{ marginLeft: -spacing.xs }}>
            {actions.map((action) => (
              <Button key={action.label} {...action} variant="text" size="small" tone={ink} />
            ))}
          </Row>
        )}
      </Stack>
    </Row>
  );
}
