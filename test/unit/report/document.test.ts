import type { Contents } from '@/domain/summary/contents';
import { reportOf } from '@/report/document/report';
import { toSvg } from '@/report/graph/svg';
import { british, prescribe, tablets } from '../../support/prescribe';
import {
  checkInOn,
  diaryOf,
  medicationOf,
  stoppedAfter,
  typicalMonth,
  versionFrom,
} from '../../support/sampleDiaries';
import { summaryOf } from '../../support/summaries';
import { visitOn } from '../../support/visits';

const documentOf = (...input: Parameters<typeof summaryOf>) =>
  reportOf(summaryOf(...input), [], british, toSvg);
const textOf = async (...input: Parameters<typeof summaryOf>) =>
  (await documentOf(...input)).html.replace(/(<style[^]*?<\/style>|<[^>]*>|\s)+/g, ' ');

const WITH_PRIVATE = { feelingNotes: true, otherVisits: true, notes: true };

it('leaves the most private words out of a summary until they are ticked', async () => {
  for (const words of [/Private thoughts/, /I felt rushed/, /Talking therapy/, /my father/]) {
    expect((await documentOf(typicalMonth())).html).not.toMatch(words);
    expect(await textOf(typicalMonth(), { contents: WITH_PRIVATE })).toMatch(words);
  }
});

it.each<[keyof Contents, RegExp]>([
  ['toRaise', /still wake early|marked to raise/i],
  ['visits', /Outpatient|first weeks|(Last|This) visit|I felt rushed/],
  ['otherVisits', /Talking therapy|my father|Visit, 1 Apr/],
  ['medications', /Buspirone|Hydroxyzine|Sertraline raised|Groggy|Adherence/],
  ['mood', /Mean mood|Private thoughts|Better sleep|Nausea|very good/],
  ['ratings', /Mean sleep|Sleep, hours|Nausea|Irritability/],
  ['questionnaires', /PHQ-9|GAD-7/],
  ['questionnaireAnswers', /Not at all|self-harm|Little interest/],
])('shows %s nowhere in the file once it is left out', async (part, words) => {
  const htmlWith = async (isIn: boolean) =>
    (await documentOf(typicalMonth(), { contents: { ...WITH_PRIVATE, [part]: isIn } })).html;
  expect(await htmlWith(true)).toMatch(words);
  expect((await htmlWith(false)).match(words)).toBeNull();
});

it('lists each medication tried, with its dates, highest dose and reason for stopping', async () => {
  const lowered = versionFrom('2025-09-01', '10 mg');
  const medications = [
    medicationOf(
      'Escitalopram',
      versionFrom('2025-01-06', '5 mg'),
      versionFrom('2025-03-01', '20 mg'),
      lowered,
      stoppedAfter('2025-10-20', lowered, 'Felt flat'),
    ),
  ];
  expect(await textOf(diaryOf({ medications }))).not.toContain('Escitalopram');
  expect(await textOf(diaryOf({ medications }), { contents: { tried: true } })).toContain(
    'Escitalopram 6 Jan – 20 Oct 2025 20 mg Felt flat',
  );
});

it('keeps the doses taken before a change at their old strength', async () => {
  const life = await prescribe('2027-02-01T07:00', tablets(['08:00']));
  for (let date = 1; date <= 14; date++)
    await life.take(`2027-02-${String(date).padStart(2, '0')}T08:00`);
  life.clock.passUntil('2027-02-14T18:00');
  await life.edit({ regimen: tablets(['08:00'], { strength: '100 mg' }) }, { applies: 'now' });

  const diary = diaryOf({
    medications: [life.medication()],
    answers: (await life.answers()).entries,
  });
  const range = { from: '2027-02-01', to: '2027-02-28' };
  expect(await textOf(diary, { range, now: '2027-02-14T18:05' })).toContain(
    '50 mg 1 Feb – 14 Feb 14 0 0 100% of 14',
  );
});

it('prints markup from any field as text, in the graph too, and keeps it out of the file name', async () => {
  const markup = '"><x-y>{a|b}';
  const version = versionFrom('2027-04-01', markup);
  const fields = ['label', 'prepNotes', 'discussion', 'feelingNote', 'nextSteps'];
  const typed = Object.fromEntries(fields.map((field) => [field, markup]));
  const diary = diaryOf({
    medications: [medicationOf(markup, version, stoppedAfter('2027-04-10', version, markup))],
    visits: [visitOn('2027-04-01', typed), visitOn('2027-04-20', { label: markup })],
    checkIns: [checkInOn('2027-04-02', 5, { note: markup, sideEffects: [markup], raise: true })],
  });
  const { html, fileName } = await documentOf(diary, {
    contents: { ...WITH_PRIVATE, tried: true },
  });
  expect(html).not.toContain('<x-y');
  expect(/<svg[^]*<\/svg>/.exec(html)?.[0]).toContain('&lt;x-y&gt;{a|b}');
  expect(fileName).toBe('Diary-2027-04-01-to-2027-04-15');
});

it('names a damaged month, and counts none of its days or doses as missing', async () => {
  const text = await textOf(typicalMonth(), { unreadable: ['2027-03'] });
  expect(text).toContain('Some entries of Mar 2027 could not be read.');
  expect(text).toContain('Days logged 12 of 15 3 days not logged 15 more unreadable');
  expect(text).toContain('All scheduled doses 39 0 3 93% of 42');
});
