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

/** A person's own words, line by line, each in the direction of its script. */
export const paragraphs = (text: string) =>
  text
    .trim()
    .split('\n')
    .map((line) => html`<p class="typed" dir="auto">${line}</p>`);
