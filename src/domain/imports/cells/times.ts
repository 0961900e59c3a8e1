import { fold } from '../../text/fold';
import type { EpochMs, TimeOfDay } from '../../time/wallClock';

const HALF = String.raw`\s*(?:([ap])\.?\s?m\b\.?|uhr|h\b)`;
// The day and time count as written, so a zone after them is passed over.
const ZONE = String.raw`(?:\s*(?:z\b|(?:utc|gmt)?[+-]\d\d(?::?\d\d)?$))?`;
const SECONDS = String.raw`(?:[:.](\d\d)(?:[.,]\d+)?)?`;

/** Each gives hours, minutes, seconds and the half of the day. */
const TIMES = [
  new RegExp(String.raw`(?:^|[\st,])(\d\d?)(?::|\s?h\s?)(\d\d)${SECONDS}(?:${HALF})?${ZONE}`),
  // With a point or with no minutes, it is a time only at the end, where no date would stop.
  new RegExp(String.raw`(?:^|\s)(\d\d?)\.(\d\d)()(?:${HALF})?$`),
  new RegExp(String.raw`(?:^|\s)(\d\d?)()()${HALF}$`),
];

/** AM and PM on phones set to Chinese, Japanese, Korean, Greek or Turkish. */
const OTHER_HALVES = Object.entries({
  am: String.raw`上午|凌晨|清晨|早上|午前|오전|π\.μ\.|\bÖÖ\b`,
  pm: String.raw`下午|中午|傍晚|晚上|午後|오후|μ\.μ\.|\bÖS\b`,
}).map(([half, words]) => {
  const [word, time] = [`(?:${fold(words)})`, String.raw`(\d\d?:\d\d(?::\d\d)?)`];
  return { half, pattern: new RegExp(`${word} ?${time}|${time} ?${word}`) };
});

const withEnglishHalf = (text: string) =>
  OTHER_HALVES.reduce((soFar, { half, pattern }) => soFar.replace(pattern, ` $1$2 ${half}`), text);

export const twoDigits = (part: number) => String(part).padStart(2, '0');

/** Takes the time of day out of folded text. */
export function splitTime(folded: string): { seconds: number | undefined; rest: string } {
  const text = withEnglishHalf(folded);
  for (const pattern of TIMES) {
    const match = pattern.exec(text);
    if (!match) continue;
    const [found, hourText, minuteText = '', secondText = '', half] = match;
    const written = Number(hourText);
    const hour = half && written <= 12 ? (written % 12) + (half === 'p' ? 12 : 0) : written;
    const [minute, second] = [Number(minuteText), Number(secondText)];
    return {
      seconds:
        hour < 24 && minute < 60 && second < 60 ? (hour * 60 + minute) * 60 + second : undefined,
      rest: text.replace(found, ' ').trim(),
    };
  }
  return { seconds: undefined, rest: text };
}

const LONGEST_TIME = 60;

/** Seconds since midnight. */
export const readTime = (written: string) =>
  written.length > LONGEST_TIME ? undefined : splitTime(fold(written)).seconds;

export const timeOfDayAt = (seconds: number): TimeOfDay =>
  `${twoDigits(Math.floor(seconds / 3600))}:${twoDigits(Math.floor(seconds / 60) % 60)}`;

const INSTANT =
  /^((?:19|2[01])\d\d-\d\d-\d\d)[T ](\d\d:\d\d(?::\d\d(?:\.\d+)?)?)(?:Z|([+-]\d\d):?(\d\d))$/i;

/** An ISO 8601 date and time with its zone. Other text is never left to the engine to guess at. */
export function readInstant(written: string): EpochMs | undefined {
  const [, day, time, hours = '+00', minutes = '00'] = INSTANT.exec(written) ?? [];
  const at = day ? Date.parse(`${day}T${time}${hours}:${minutes}`) : NaN;
  return Number.isNaN(at) ? undefined : at;
}
