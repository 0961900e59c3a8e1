import Calendar from 'lucide-react-native/icons/calendar';
import { PickerField, type PickerFieldProps } from './PickerField';

export function DateField(props: PickerFieldProps) {
  return <PickerField {...props} mode="date" icon={Calendar} />;
}
