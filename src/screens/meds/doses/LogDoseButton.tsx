import Plus from 'lucide-react-native/icons/plus';
import type { Medication } from '@/domain/medications/schema';
import { Button } from '@/ui/Button';
import { useLogDose } from './useAnswering';

export function LogDoseButton({ medication }: { medication: Medication }) {
  return (
    <Button
      label="Log dose"
      name={`Log dose, ${medication.name}`}
      icon={Plus}
      variant="soft"
      size="small"
      onPress={useLogDose(medication)}
    />
  );
}
