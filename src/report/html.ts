import { escape } from 'html-escaper';

/** Markup that is safe to put in a page. Anything else is escaped on its way in. */
export class Html {
  constructor(readonly source: string) {}
}

export type Content = Html | string | number | false | null | undefined | readonly Content[];

function sourceOf(content: Content): string {
  if (content instanceof Html) return content.source;
  if (typeof content === 'string' || typeof content === 'number') return escape(String(content));
  return content ? content.map(sourceOf).join('') : '';
}

/** A template whose values are printed as text, unless they are `Html` themselves. */
export const html = (parts: TemplateStringsArray, ...values: Content[]) =>
  new Html(parts.reduce((source, part, index) => source + sourceOf(values[index - 1]) + part));

const RIGHT_TO_LEFT = '\\u0590-\\u08FF\\uFB1D-\\uFDFF\\uFE70-\\uFEFC';
const NEUTRAL = `[^\\p{L}${RIGHT_TO_LEFT}]`;
const STARTS_RIGHT_TO_LEFT = new RegExp(`^${NEUTRAL}*[${RIGHT_TO_LEFT}]`, 'u');
const RIGHT_TO_LEFT_RUN = new RegExp(`([${RIGHT_TO_LEFT}](?:${NEUTRAL}*[${RIGHT_TO_LEFT}])*)`, 'u');

/** Left alone, one Arabic word would turn a "50→75 mg" that follows it into "75→50". */
function withRunsApart(line: string): Content {
  if (STARTS_RIGHT_TO_LEFT.test(line)) return line;
  return line
    .split(RIGHT_TO_LEFT_RUN)
    .map((part, index) => (index % 2 === 1 ? html`<bdi>${part}</bdi>` : part));
}

/** For SVG text, which has no `bdi`: keeps the dose after a right-to-left name on its right. */
export const directionClosed = (name: string) =>
  RIGHT_TO_LEFT_RUN.test(name) ? `${name}\u200E` : name;

/** A person's own words within a line. Their direction never reorders what stands around them. */
export const typed = (text: string) => html`<bdi>${withRunsApart(text)}</bdi>`;

/** A person's own words, line by line, each in the direction of its script. */
export const paragraphs = (text: string) =>
  text
    .trim()
    .split('\n')
    .map((line) => html`<p class="typed" dir="auto">${withRunsApart(line)}</p>`);
