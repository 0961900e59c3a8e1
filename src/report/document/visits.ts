import { dotted, linesOf } from '@/domain/text/words';
import type { Visit } from '@/domain/visits/schema';
import { VISIT_TYPE_NAMES } from '@/domain/visits/terms';
import { hasPassed, visitTitle } from '@/domain/visits/visits';
import { html, paragraphs, typed } from '../html';
import type { Context } from './context';

const part = (title: string, text: string) =>
  text.trim() !== '' &&
  html`<h4>${title}</h4>
    ${paragraphs(text)}`;

function visitEntry({ formats, summary }: Context, visit: Visit) {
  const details = dotted(
    `${formats.longDate(visit.day)}, ${formats.time(visit.time)}`,
    VISIT_TYPE_NAMES[visit.type],
    visit.cancelled ? 'Cancelled' : !hasPassed(visit, summary.now) && 'Upcoming',
  );
  const prepared = linesOf(visit.prepNotes).map(
    (line) => `${visit.ticked.includes(line) ? '✓' : '•'} ${line}`,
  );
  const score = visit.feelingScore === null ? '' : `${visit.feelingScore} of 10`;
  return html`<article>
    <h3>${typed(visitTitle(visit))}</h3>
    <p class="quiet">${details}</p>
    ${[
      part('To raise', prepared.join('\n')),
      part('What was discussed', visit.discussion),
      part('How I felt', `${score}\n${visit.feelingNote}`),
      part('Next steps', visit.nextSteps),
    ]}
  </article>`;
}

export function visitsSection(context: Context) {
  const { visits } = context.summary;
  return (
    visits.length > 0 &&
    html`<h2>Visits</h2>
      ${visits.map((visit) => visitEntry(context, visit))}`
  );
}
