import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { Icon } from './Icon';
import { Row } from './Row';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

export function FieldError({ message, id }: { message: string | undefined; id?: string }) {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <Row wrap={false} gap="xs">
      <Icon icon={CircleAlert} tone="notice" size={16} />
      <Text id={id} role="alert" variant="caption" tone="notice">
        {message}
      </Text>
    </Row>
  );
}
