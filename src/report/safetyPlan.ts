import type { CrisisLine } from '@/domain/help/crisisLines';
import { writtenParts } from '@/domain/help/safetyPlan';
import type { SafetyPlan } from '@/domain/help/schema';
import { paperFor } from '@/domain/paper';
import type { Day } from '@/domain/time/days';
import type { Formats } from '@/domain/time/formats';
import { html, paragraphs } from './html';
import { pageOf } from './page';

function lineInWords({ name, country, phone, takesTexts, note = '' }: CrisisLine) {
  return `${name}, ${country}: ${takesTexts ? 'call or text' : 'call'} ${phone}. ${note}`;
}

export function safetyPlanDocument(
  plan: SafetyPlan,
  line: CrisisLine | undefined,
  today: Day,
  formats: Formats,
) {
  const paper = paperFor(formats.locale.region);
  const sheet = html`
    <h1>My safety plan</h1>
    <p>${formats.date(today)}</p>
    ${writtenParts(plan).map(({ title, text }) => [html`<h2>${title}</h2>`, paragraphs(text)])}
    ${plan.contacts.length > 0 && html`<h2>My contacts</h2>`}
    ${plan.contacts.map(({ name, phone }) => html`<p><bdi>${name}</bdi> <b>${phone}</b></p>`)}
    <h2>Help now</h2>
    ${line && paragraphs(lineInWords(line))}
    <p>In danger right now: call local emergency services.</p>
  `;
  // Larger than the doctor's pages, since it is read in distress.
  const styles = 'body { font-size: 15px; line-height: 22px; }';
  return {
    fileName: `My plan ${today}`,
    paper,
    html: pageOf({ title: 'My plan', paper, sheets: [sheet], styles }),
  };
}
