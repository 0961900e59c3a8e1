import { useNavigation } from '@react-navigation/native';
import { EmptyState } from '@/ui/EmptyState';
import { Screen } from '@/ui/Screen';

export function MedicationGone() {
  const navigation = useNavigation();
  return (
    <Screen title="Medication" onBack={() => navigation.goBack()}>
      <EmptyState title="This medication is no longer in your diary" />
    </Screen>
  );
}
