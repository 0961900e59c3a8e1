import { Button } from '@/ui/Button';
import type { ScreenProps } from '../common/navigation';
import { EraseForm } from './EraseForm';

export function DeleteAllScreen({ navigation }: ScreenProps<'DeleteAll'>) {
  return (
    <EraseForm onBack={() => navigation.goBack()}>
      <Button
        label="Make a backup first"
        variant="soft"
        size="small"
        onPress={() => navigation.navigate('Backup')}
      />
    </EraseForm>
  );
}
