import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type IconGlyph } from './Icon';
import { Row } from './Row';
import { Text } from './Text';
import { withText } from './textUnits';

interface Props {
  icon: IconGlyph;
  quiet?: boolean;
  children: ReactNode;
}

/** A line of text with a small icon beside its first line. */
export function IconLine({ icon, quiet, children }: Props) {
  return (
    <Row wrap={false} align="flex-start">
      <View style={{ height: withText(quiet ? 18 : 21), justifyContent: 'center' }}>
        <Icon icon={icon} tone={quiet ? 'muted' : 'accent'} size={16} />
      </View>
      <Text variant={quiet ? 'caption' : 'body'} tone={quiet ? 'muted' : 'text'}>
        {children}
      </Text>
    </Row>
  );
}
