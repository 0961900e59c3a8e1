import MessageCircle from 'lucide-react-native/icons/message-circle';
import Phone from 'lucide-react-native/icons/phone';
import { FieldError } from '@/ui/FieldError';
import { IconButton } from '@/ui/IconButton';
import { ListRow } from '@/ui/ListRow';
import { Row } from '@/ui/Row';
import { useDialler } from './useDialler';

export function ContactRow({ name, phone }: { name: string; phone: string }) {
  const dialler = useDialler();
  const title = name || phone;
  return (
    <>
      <ListRow
        title={title}
        subtitle={name && phone}
        trailing={
          <Row>
            <IconButton
              icon={MessageCircle}
              variant="soft"
              label={`Text ${title}`}
              onPress={() => dialler.text(phone)}
            />
            <IconButton
              icon={Phone}
              variant="soft"
              label={`Call ${title}`}
              onPress={() => dialler.call(phone)}
            />
          </Row>
        }
      />
      <FieldError message={dialler.problemWith(phone)} />
    </>
  );
}
