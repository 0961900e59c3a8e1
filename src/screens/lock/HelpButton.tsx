import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import { Button } from '@/ui/Button';
import type { Opens } from './pages';

export function HelpButton({ open }: Opens) {
  return (
    <Button
      label="Help now"
      icon={LifeBuoy}
      variant="text"
      size="small"
      tone="muted"
      onPress={() => open('help')}
    />
  );
}
