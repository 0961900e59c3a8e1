import { addDays, type Day } from '../../time/days';

const MONTHS = 'jan feb mar apr may jun jul aug sep oct nov dec'.split(' ');
const MONTH = `(?:${MONTHS.join('|')})[a-z]{0,6}`;
const YEAR = String.raw`(?:20)?\d\d`;
const DATE = new RegExp(
  String.raw`(?<![\w/.-])(?:20\d\d-\d\d-\d\d` +
    String.raw`|\d\d?([/.-])\d\d?\1${YEAR}` +
    String.raw`|\d\d?(?:st|nd|rd|th)?[ /-]${MONTH},?[ /-]${YEAR}` +
    String.raw`|${MONTH}\.?[ -]\d\d?(?:st|nd|rd|th)?,?[ -]20\d\d)(?![\d/])`,
  'gi',
);

const END_DATE = /\b(?:until|till|through|(?:stop|end|finish)(?:s| date| on| after)?)\W*$/i;
const OTHER_DATE =
  /\b(?:d\.?o\.?b|birth|born|exp\w*|discard|before|after|by|thru|mfg|mfd|refills?|review|follow|next|due|valid|start\w*|since|from|orig\w*)\b/i;

/** Every day that a printed date could mean: 05/06/2027 has two readings and 21/08/2027 one. */
function readings(printed: string): Day[] {
  const [a = 0, b = 0, c = 0] = printed.match(/\d+/g)?.map(Number) ?? [];
  const named = MONTHS.findIndex((month) => printed.toLowerCase().includes(month)) + 1;
  const day = (year: number, month: number, date: number) => {
    if (month < 1 || month > 12) return [];
    const start = `${2000 + (year % 100)}-${String(month).padStart(2, '0')}`;
    return [addDays(`${start}-01`, date - 1)].filter((found) => found.startsWith(start));
  };
  if (named) return day(b, named, a);
  return a > 2000 ? day(a, b, c) : [...day(c, a, b), ...day(c, b, a)];
}

function onlyDay(text: string, isWanted: (lead: string) => boolean): Day | null {
  const days = new Set<Day>();
  for (const { 0: printed, index } of text.matchAll(DATE)) {
    const lead =
      text
        .slice(Math.max(0, index - 30), index)
        .split(/[\n\d]/)
        .at(-1) ?? '';
    if (isWanted(lead)) readings(printed).forEach((day) => days.add(day));
  }
  return (days.size === 1 && [...days][0]) || null;
}

export const readIssueDate = (page: string) =>
  onlyDay(page, (lead) => !OTHER_DATE.test(lead) && !END_DATE.test(lead));

export const readEndDate = (text: string) =>
  onlyDay(text, (lead) => END_DATE.test(lead) && !/refill|valid|good/i.test(lead));
