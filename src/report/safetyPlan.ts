import type { CrisisLine } from '@/domain/help/crisisLines';
import { writtenParts } from '@/domain/help/safetyPlan';
import type { SafetyPlan } from '@/domain/help/schema';

const escape = (text: string) => text.replace(/[&<>"']/g, (mark) => `&#${mark.charCodeAt(0)};`);

const STYLE = `
  @page { margin: 16mm }
  body { margin: 0; font: 12pt/1.45 system-ui, sans-serif; color: #000 }
  h1 { margin: 0; font-size: 22pt }
  h2 { margin: 14pt 0 4pt; padding-top: 8pt; border-top: 0.5pt solid #888; font-size: 13pt; break-after: avoid }
  p { margin: 0 0 2pt; white-space: pre-wrap; overflow-wrap: anywhere; unicode-bidi: plaintext; break-inside: avoid }
`;

export function safetyPlanHtml(plan: SafetyPlan, line: CrisisLine | undefined, date: string) {
  const parts = writtenParts(plan).map(
    ({ title, text }) => `<h2>${title}</h2><p>${escape(text)}</p>`,
  );
  const contacts = plan.contacts.map(
    ({ name, phone }) => `<p><bdi>${escape(name)}</bdi> <b>${escape(phone)}</b></p>`,
  );
  return `<!doctype html><html lang="en"><meta charset="utf-8"><title>My plan</title><style>${STYLE}</style>
    <h1>My safety plan</h1><p>${date}</p>${parts.join('')}
    ${contacts.length > 0 ? `<h2>My contacts</h2>${contacts.join('')}` : ''}
    <h2>Help now</h2>
    ${line ? `<p>${line.name}, ${line.country}: call${line.takesTexts ? ' or text' : ''} <b>${line.phone}</b>. ${line.note ?? ''}</p>` : ''}
    <p>In danger right now: call local emergency services.</p></html>`;
}
