import Clock from 'lucide-react-native/icons/clock';
import { PickerField, type PickerFieldProps } from './PickerField';

export function TimeField(props: PickerFieldProps) {
  return <PickerField {...props} mode="time" icon={Clock} />;
}
