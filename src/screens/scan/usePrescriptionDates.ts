import { ALL_DAYS } from '@/domain/time/days';
import { dotted } from '@/domain/text/words';
import { useFormats, useNow } from '../common/device';
import { useHistory } from '../common/diary';

/** "Issued 17 Mar · Scanned 18 Mar". Undefined for a photo whose scan has not been confirmed. */
export function usePrescriptionDates(id: string): string | undefined {
  const formats = useFormats();
  const { day: today } = useNow();
  const prescription = useHistory('prescriptions', ALL_DAYS)?.entries.find(
    (each) => each.id === id,
  );
  if (!prescription) return undefined;
  const { issuedOn, day } = prescription;
  return dotted(
    issuedOn && `Issued ${formats.date(issuedOn, today)}`,
    `Scanned ${formats.date(day, today)}`,
  );
}
