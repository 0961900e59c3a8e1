import { Icon, type IconGlyph } from './Icon';
import { Row } from './Row';
import { Text } from './Text';
import { useTheme } from './theme';
import { TINTS, type Tint } from './tints';

interface Props {
  label: string;
  tone?: Tint;
  icon?: IconGlyph;
}

export function Badge({ label, tone = 'accent', icon }: Props) {
  const { colors, radii, spacing } = useTheme();
  const { fill, ink } = TINTS[tone];
  return (
    <Row
      wrap={false}
      gap="xs"
      style={{
        backgroundColor: colors[fill],
        borderRadius: radii.card,
        paddingHorizontal: 10,
        paddingVertical: spacing.xs,
      }}
    >
      {icon && <Icon icon={icon} tone={ink} size={14} />}
      <Text variant="small" tone={ink} style={{ fontWeight: '600' }}>
        {label}
      </Text>
    </Row>
  );
}
