import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { Button } from './Button';
import { Divider } from './Divider';
import { Row } from './Row';
import { Stack } from './Stack';
import { Text } from './Text';
import { makeStyles, spaced, spacing, type Space } from './theme';

interface Props extends ViewProps {
  tone?: 'plain' | 'soft';
  title?: string;
  subtitle?: string;
  trailing?: ReactNode;
  gap?: Space;
  /** The children are rows, with a hairline between each and the next. */
  divided?: boolean;
}

export function Card({
  tone = 'plain',
  title,
  subtitle,
  trailing,
  gap = 'sm',
  divided,
  style,
  children,
  ...rest
}: Props) {
  const styles = useStyles();
  const besideButton = !subtitle && isValidElement(trailing) && trailing.type === Button;
  return (
    <View
      {...rest}
      style={[styles.card, styles[tone], divided ? styles.divided : spaced(gap), style]}
    >
      {title !== undefined && (
        <Row style={[divided && styles.dividedTitle, besideButton && styles.besideButton]}>
          <Stack grow gap="xxs">
            <Text variant="headline" heading={2}>
              {title}
            </Text>
            {!!subtitle && (
              <Text variant="caption" tone="muted">
                {subtitle}
              </Text>
            )}
          </Stack>
          {trailing}
        </Row>
      )}
      {divided
        ? Children.toArray(children)
            .filter(isValidElement)
            .map((child, index) => (
              <Fragment key={child.key}>
                {index > 0 && <Divider />}
                {child}
              </Fragment>
            ))
        : children}
    </View>
  );
}

const useStyles = makeStyles(({ colors, radii }) => ({
  card: { borderRadius: radii.card, borderWidth: 1, paddingHorizontal: 15, paddingVertical: 14 },
  plain: { backgroundColor: colors.surface, borderColor: colors.divider },
  soft: { backgroundColor: colors.accentSoft, borderColor: colors.accentSoft },
  divided: { paddingVertical: spacing.xxs },
  // A button's target is taller than the title, and reaches into the card's padding.
  besideButton: { marginTop: -spacing.sm, marginBottom: -spacing.xs },
  dividedTitle: { paddingTop: spacing.md, paddingBottom: spacing.xxs },
}));
