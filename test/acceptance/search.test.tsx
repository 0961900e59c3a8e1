import { screen } from '@testing-library/react-native';
import { addMedication } from '@/diary/medications/medications';
import { launchApp, openTab, pick, press, see, seeNo, type } from '../support/app';
import { openDiary } from '../support/diary';
import { visitOn } from '../support/visits';

it('check 9: search groups its matches, filters them and opens one', async () => {
  const { device, diary } = await openDiary();
  await diary.write((tx) => {
    tx.put(
      'visits',
      visitOn('2027-03-05', { label: 'Phone review', discussion: 'Raised the Dosage.' }),
    );
    tx.put('visits', visitOn('2027-03-17', { discussion: 'Same dosage for a month.' }));
    tx.put('visits', visitOn('2027-04-01', { discussion: 'Sleep.' }));
    addMedication(tx, {
      name: 'Hydroxyzine',
      notes: 'Lowest dosage that helps',
      regimen: {
        strength: '25 mg',
        unit: 'tablet',
        schedule: { type: 'asNeeded', amount: 1, maxDosesPerDay: null, minGapHours: null },
      },
    });
  });
  launchApp(device);
  await openTab('More');
  await press('Search');

  await type('Search your diary', 'lithium');
  await see('No matches');
  await type('Search your diary', 'dosage');
  await see('Visits · 2');
  await see('Medications · 1');

  await press('Visits', 'radio');
  await seeNo('Medications · 1');
  await pick('To', '2027-03-05');
  await see('Visits · 1');

  await press(/Phone review/);
  await see('Your record');
  expect(screen.getByText('Raised the Dosage.')).toBeOnTheScreen();
});
