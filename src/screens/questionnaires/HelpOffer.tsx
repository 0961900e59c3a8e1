import { useNavigation } from '@react-navigation/native';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import { Banner } from '@/ui/Banner';
import { Button } from '@/ui/Button';
import { Dialog } from '@/ui/Dialog';
import { CrisisLines } from '../help/CrisisLines';

const TITLE = 'You can talk to someone now';
const MESSAGE = 'You do not have to be alone with thoughts like these.';
const PLAN_LABEL = 'My contacts and safety plan';

/** Opens on the answer itself, so that it is seen wherever the page is scrolled to. */
export function HelpDialog({ onClose }: { onClose: () => void }) {
  const navigation = useNavigation();
  const openPlan = () => {
    onClose();
    navigation.navigate('HelpNow');
  };
  return (
    <Dialog
      title={TITLE}
      message={MESSAGE}
      onClose={onClose}
      footer={
        <>
          <Button label={PLAN_LABEL} variant="soft" onPress={openPlan} />
          <Button label="Back to the questions" variant="text" onPress={onClose} />
        </>
      }
    >
      <CrisisLines />
    </Dialog>
  );
}

export function HelpCard() {
  const navigation = useNavigation();
  return (
    <Banner
      tone="accent"
      icon={LifeBuoy}
      title={TITLE}
      message={MESSAGE}
      actions={[{ label: 'Help now', onPress: () => navigation.navigate('HelpNow') }]}
    />
  );
}
