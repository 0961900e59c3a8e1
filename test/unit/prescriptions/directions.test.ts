import fc from 'fast-check';
import { readDirections } from '@/domain/prescriptions/directions/readDirections';
import { TEXT_LIMIT } from '@/domain/prescriptions/textLimit';

type Case = [text: string, amount: number | null, perDay: number | null, everyNDays: number | null];

const SCHEDULED: Record<string, Case[]> = {
  'words, digits and fractions': [
    ['Take ONE capsule each morning', 1, 1, 1],
    ['2 tablets 3 times/day', 2, 3, 1],
    ['half a tablet at bedtime', 0.5, 1, 1],
    ['0,5 tablet daily', 0.5, 1, 1],
    ['.5 tab twice a day', 0.5, 2, 1],
    ['1½ daily', 1.5, 1, 1],
    ['take 1 and 1/2 tablets (75 mg) every evening', 1.5, 1, 1],
    ['one tablet and a half at night', 1.5, 1, 1],
    ['take 1,000 mg nightly', 1000, 1, 1],
    ['take two 25 mg tablets at night', 2, 1, 1],
    ['take 3 tablets 150 mg total by mouth 2 two times a day', 3, 2, 1],
    ['half a 5ml spoonful twice a day', 2.5, 2, 1],
    ['one in the mornig', 1, 1, 1],
    ['2 caps po qamx30 daysinstrwith food', 2, 1, 1],
  ],
  'short forms': [
    ['2 o.n.', 2, 1, 1],
    ['1 p.o. b.i.d.', 1, 2, 1],
    ['ii tds', 2, 3, 1],
    ['Sig: i cap qid', 1, 4, 1],
    ['2 on 2 om', 2, 2, 1],
    ['2 bd and on', 2, 3, 1],
    ['0-0-1 after dinner', 1, 1, 1],
    ['1/2-0-1/2 x 10 days', 0.5, 2, 1],
    ['5ml 1-0-1', 5, 2, 1],
  ],
  'times of day': [
    ['2 breakfast 2 dinner 2 tea', 2, 3, 1],
    ['2 at 12 midday', 2, 1, 1],
    ['one at 9 one at 3', 1, 2, 1],
    ['half at 0700, 1400 and 2100', 0.5, 3, 1],
    ['two an hour before bedtime', 2, 1, 1],
  ],
  intervals: [
    ['1 tablet every 8 (eight) hours', 1, 3, 1],
    ['two 6 hourly', 2, 4, 1],
    ['one patch every 72 hrs', 1, 1, 3],
    ['one on alternate nights', 1, 1, 2],
    ['four tablets once a week', 4, 1, 7],
    ['inject 1 ml every 4 weeks', 1, 1, 28],
  ],
  'asides that are no part of the schedule': [
    ['one daily to reduce anxiety', 1, 1, 1],
    ['one at night, collect weekly', 1, 1, 1],
    ['one each morning. Do not take at night', 1, 1, 1],
    ['one daily with the 75mg to make 225mg daily', 1, 1, 1],
    ['one daily (28 tablets) 03/14/2027', 1, 1, 1],
    ['one daily, blood test required', 1, 1, 1],
    ['two daily starting on Tuesday', 2, 1, 1],
    ['one at night, dispense weekly on a Friday', 1, 1, 1],
    ['two each morning (weekly blister pack)', 2, 1, 1],
    ['two at night, bloods every 12 weeks', 2, 1, 1],
    ['1 tablet 8 mg of buprenorphine total 3 three times daily', 1, 3, 1],
    ['two each morning (dose reduced)', 2, 1, 1],
    ['one nightly instead of three times a day', 1, 1, 1],
    ['two at night regularly, not as needed', 2, 1, 1],
    ['one each morning, do not crush, and one at night', 1, 2, 1],
    ['one daily, 2 hours apart from antacids', 1, 1, 1],
  ],
  'what has no single value': [
    ['twice a day', null, 2, 1],
    ['one or two at night', null, 1, 1],
    ['1 tablet every 6-8 hours', 1, null, 1],
    ['one up to three times a day', 1, null, 1],
    ['two every 4 hours, max 8 in 24 hours', 2, null, 1],
    ['2 mane 1 midday 2 nocte', null, 3, 1],
    ['1.000 mg daily', null, 1, 1],
    ['11/2 daily', null, 1, 1],
    ['one hundred mg daily', null, 1, 1],
    ['3 daily in divided doses', null, null, 1],
    ['600 mg daily in 2 doses', null, 2, 1],
    ['four daily, morning and evening', null, 2, 1],
    ['3 tablets daily 1 am 2 pm', null, null, 1],
    ['two half tablets at night', null, 1, 1],
    ['one at night, weekly pouches', 1, 1, null],
    ['two at bedtime to ease morning waking', 2, null, 1],
    ['2 pc & hs', 2, null, 1],
    ['one daily and at bedtime', 1, null, 1],
    ['one twice a week', 1, 1, null],
    ['one each night for 4 days, twice a day from then', null, null, null],
    ['one at night, after 5 days three at night', null, null, null],
    ['two daily, dose reduced by one each week', null, null, null],
    ['one each morning, take another if required', null, null, null],
    ['one daily except Sunday', 1, 1, null],
    ['one daily for a week then two daily', null, null, null],
    ['25mg daily for 2 weeks, 50mg daily for 2 weeks', null, null, null],
    ['2 stat, 1 daily', null, null, null],
    ['reduce by one every week', null, null, null],
    ['as directed by the clinic', null, null, null],
  ],
};

describe.each(Object.entries(SCHEDULED))('%s', (_, cases) => {
  it.each(cases)('%s', (text, amount, timesPerDay, everyNDays) => {
    expect(readDirections(text)).toMatchObject({
      amount,
      timesPerDay,
      everyNDays,
      asNeeded: false,
    });
  });
});

it.each([
  ['one at night if unable to sleep', 1],
  ['2 when required, no more than 6 a day', 2],
  ['1 caps po qidprnanxiety', 1],
  ['half to one tablet as needed', null],
])('reads "%s" as needed, with no schedule', (text, amount) => {
  expect(readDirections(text)).toMatchObject({
    amount,
    asNeeded: true,
    timesPerDay: null,
    everyNDays: null,
  });
});

it.each([
  ['one at 6 in the morning and one at 11 at night', [6 * 60, 23 * 60]],
  ['one at 0730 and 19', [7 * 60 + 30, 19 * 60]],
  ['one at 12 noon and one at midnight', [12 * 60, 0]],
  ['one at 9', [null]],
])('places the doses of "%s"', (text, minutes) => {
  expect(readDirections(text).moments.map(({ minuteOfDay }) => minuteOfDay)).toEqual(minutes);
});

it('reads nothing from text past the limit', () => {
  expect(readDirections('one daily'.padEnd(TEXT_LIMIT)).amount).toBe(1);
  expect(readDirections('one daily'.padEnd(TEXT_LIMIT + 1)).amount).toBeNull();
});

it('never flattens a range or a taper, however they are worded', () => {
  const amounts = fc.subarray(['half', '1', 'two', '3'], { minLength: 2, maxLength: 2 });
  const unit = fc.constantFrom('', ' tablets', ' caps', ' ml');
  const when = fc.constantFrom('daily', 'bd', 'at night', 'three times a day', 'q8h');
  fc.assert(
    fc.property(amounts, unit, when, fc.constantFrom('-', ' to ', ' or '), ([a, b], u, w, to) => {
      expect(readDirections(`take ${a}${to}${b}${u} ${w}`).amount).toBeNull();
      expect(readDirections(`${a}${u} ${w} for 5 days then ${b}${u} ${w}`)).toMatchObject({
        amount: null,
        timesPerDay: null,
        durationDays: null,
      });
    }),
    { seed: 4 },
  );
});
