import type { Span } from '../recognised';
import { FORMS, isNameWord, NAME_BEGINNINGS, NAME_ENDINGS, QUALIFIERS, wordsOf } from './words';

export interface Name extends Span {
  text: string;
}

interface Piece extends Name {
  kind: 'name' | 'ending' | 'form' | 'joint' | 'open' | 'close' | 'gap' | 'other';
}

const PIECE =
  /(?:(?<=vitamin )\p{L}|omega) \d\d?\b|\p{L}[\p{L}\d]*(?:['’-][\p{L}\d]+)*|\d+|[^ ®™©*]/giu;
const LONGEST_NAME = 120;
const MARKS: [RegExp, Piece['kind']][] = [
  [/^[/+&]$/, 'joint'],
  [/^[([]$/, 'open'],
  [/^[)\]]$/, 'close'],
  [/^[-–—,:.|_\t]$/, 'gap'],
];

function kindOf(text: string): Piece['kind'] {
  const words = wordsOf(text);
  if (words.length === 0) return MARKS.find(([mark]) => mark.test(text))?.[1] ?? 'other';
  if (words.join('').length > 2 && words.some(isNameWord)) return 'name';
  if (words.every((word) => FORMS.has(word) || QUALIFIERS.has(word))) return 'form';
  return words.every((word) => NAME_ENDINGS.has(word) || isNameWord(word)) ? 'ending' : 'other';
}

function piecesOf(line: string, { start, end }: Span): Piece[] {
  return [...line.slice(start, end).matchAll(PIECE)].map(({ 0: text, index }) => ({
    text,
    kind: kindOf(text),
    start: start + index,
    end: start + index + text.length,
  }));
}

const is = (piece: Piece | undefined, ...kinds: Piece['kind'][]) =>
  !!piece && kinds.includes(piece.kind);

function toName(run: Piece[]): Name | null {
  const core = run.findIndex((piece) => is(piece, 'name'));
  const from = NAME_BEGINNINGS.has(run[core - 1]?.text.toLowerCase() ?? '') ? core - 1 : core;
  const to = run.findLastIndex((piece) => is(piece, 'name', 'ending'));
  const [first, last] = [run[from], run[to]];
  if (!first || !last) return null;
  const kept = run.slice(from, to + 1).filter((piece) => !is(piece, 'form', 'gap'));
  const opened = kept.some((piece) => is(piece, 'open'));
  const text = kept
    .filter((piece) => opened || !is(piece, 'close'))
    .map((piece) => ({ open: '(', close: ')' })[piece.kind as string] ?? piece.text)
    .join(' ')
    .replace(/\( \) ?/g, '')
    .replace(/(?<=[(/]) | (?=[)/])/g, '')
    .replace(/\([^)]*$/, '$&)');
  return { text, start: first.start, end: last.end };
}

/** A verb that no table lists, known by its ending and the capital after it: "suggested Seroquel". */
const isVerbBefore = (piece: Piece, next: Piece | undefined) =>
  /^[a-z]+(?:ed|ing|ly|[^u]s)$/.test(piece.text) &&
  is(next, 'name') &&
  /^[A-Z][a-z]/.test(next?.text ?? '');

/** The name that ends a stretch of a line, as "Lithium carbonate" ends "2. Tab. Lithium carbonate". */
export function nameAtEnd(line: string, { start, end }: Span): Name | null {
  const pieces = piecesOf(line, { start: Math.max(start, end - LONGEST_NAME), end });
  while (is(pieces.at(-1), 'gap', 'form', 'open')) pieces.pop();
  let inBrackets = false;
  const edge = pieces.findLastIndex((piece, at) => {
    if (is(piece, 'open') && !inBrackets) return true;
    if (is(piece, 'open', 'close')) inBrackets = is(piece, 'close');
    return !inBrackets && (is(piece, 'gap', 'other') || isVerbBefore(piece, pieces[at + 1]));
  });
  return toName(pieces.slice(edge + 1));
}

/** The name that begins a stretch of a line, after any form: "Tab. Nexito Plus 0-0-1". */
export function nameAtStart(line: string, { start, end }: Span): Name | null {
  const pieces = piecesOf(line, { start, end: Math.min(end, start + LONGEST_NAME) });
  while (is(pieces[0], 'gap', 'form', 'open')) pieces.shift();
  const edge = pieces.findIndex((piece) => is(piece, 'gap', 'other'));
  return toName(edge < 0 ? pieces : pieces.slice(0, edge));
}

/** Whether text holds nothing but forms, counts and marks, as "28 film-coated tablets" does. */
export const isOnlyForm = (text: string) =>
  wordsOf(text).every(
    (word) => word === 'x' || [FORMS, QUALIFIERS, NAME_ENDINGS].some((table) => table.has(word)),
  );

const RELEASE_FORM =
  /\b(?:(?:extended|prolonged|modified|delayed|sustained|controlled|slow)[ -]release|XL|XR|ER|SR|CR|MR|m\/r|ODT)\b/i;

export const hasReleaseForm = (name: string) => RELEASE_FORM.test(name);

/** A release form changes how a medicine is taken, so it joins the name wherever it is printed. */
export function withReleaseForm(name: string, description: string): string {
  const form = RELEASE_FORM.exec(description);
  const belongs = form && !hasReleaseForm(name) && isOnlyForm(description.slice(0, form.index));
  return belongs ? `${name} ${form[0]}` : name;
}
