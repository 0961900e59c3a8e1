import type { CheckIn } from '@/domain/checkIns/schema';
import { groupBy } from '@/domain/lists';
import { hoursText, symptomWords } from '@/domain/summary/words';
import { dotted } from '@/domain/text/words';
import { monthOf } from '@/domain/time/days';
import { html, paragraphs } from '../html';
import { type Context, renderEach, table } from './context';

function notesCell(checkIn: CheckIn) {
  const details = dotted(checkIn.raise && 'Marked to raise', ...symptomWords(checkIn));
  return [
    checkIn.note.trim() !== '' && paragraphs(checkIn.note),
    details && html`<p class="quiet">${details}</p>`,
  ];
}

export async function checkInsSection(context: Context) {
  const { formats } = context;
  const { checkIns, figures } = context.summary;
  const hasSleep = figures.sleep !== null;
  const row = (checkIn: CheckIn) => {
    const { day, score, sleepHours } = checkIn;
    const sleep = sleepHours !== undefined && `${hoursText(sleepHours, formats)} h`;
    return [
      formats.weekdayDate(day, day),
      html`<b>${score}</b>`,
      ...(hasSleep ? [sleep] : []),
      notesCell(checkIn),
    ];
  };
  const entriesByMonth = groupBy(checkIns.entries, ({ day }) => monthOf(day));
  const months = await renderEach(context, entriesByMonth.values(), (entries) =>
    table(
      [
        [formats.month(entries[0].day), 100],
        ['Mood', 48],
        ...(hasSleep ? [['Sleep', 56] as const] : []),
        ['Notes'],
      ],
      entries.map(row),
      'titled',
    ),
  );
  return (
    months.length > 0 &&
    html`<h2>Check-ins</h2>
      ${months.map((month) => html`<article>${month}</article>`)}`
  );
}
