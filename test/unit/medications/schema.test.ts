import { medicationSchema } from '@/domain/medications/schema';
import { medicationOf, versionFrom } from '../../support/sampleDiaries';

const january = versionFrom('2027-01-01', '25 mg');
const february = versionFrom('2027-02-01', '50 mg');
const march = versionFrom('2027-03-01', '100 mg');

it('sorts versions by start time, as the dose calculation requires', () => {
  const medication = medicationOf('Sertraline', january, march, february);

  expect(medicationSchema.parse(medication).versions).toEqual([january, february, march]);
});

it.each([[null], [[]], [[january, null]]])('rejects malformed versions (case %#)', (versions) => {
  const medication = { ...medicationOf('Sertraline', january), versions };

  expect(medicationSchema.safeParse(medication).success).toBe(false);
});
