import { HOURS, lastKind, nothing, partOfDay, UNIT, type Value } from './phrases';
import type { Match } from './rewrite';
import { term, type Term } from './terms';

/** 1-0-1 gives the morning, midday and night amounts. A fourth place adds the evening. */
export function doseGrid({ numbers, terms, follows }: Match): Term[] {
  const { morning, noon, evening, night } = HOURS;
  const hours = numbers.length === 4 ? [morning, noon, evening, night] : [morning, noon, night];
  const largest = numbers.includes(0) || new Set(numbers).size === 1 ? 20 : 4;
  if (numbers.some((each) => each === null || each > largest)) return [nothing()];
  const unit = terms.find(({ kind }) => UNIT.split('|').includes(kind))?.kind;
  // In "5 ml 1-0-1" the ones only say when.
  const marksOnly = follows(UNIT) && numbers.every((each) => each === 0 || each === 1);
  return hours.flatMap((hour, place) => {
    const when = term('part', hour * 60, 'grid');
    if (!numbers[place]) return [];
    return marksOnly ? [when] : [term('amount', numbers[place], unit), when];
  });
}

export function clock(match: Match): Term | false {
  const [time, minutes] = match.numbers;
  if (typeof time !== 'number') return false;
  const minute = minutes ?? Math.round((time % 1) * 100);
  const offset = { am: 0, pm: 12 }[lastKind(match)];
  const hour = offset === undefined ? Math.floor(time) : (Math.floor(time) % 12) + offset;
  return time < 24 && minute < 60 && term('clock', hour * 60 + Math.floor(minute));
}

/** "2 pm" is as likely to mean two in the evening, unless its neighbours make it a time. */
export function isClockTime(match: Match): boolean {
  const { follows } = match;
  const hour = match.numbers[0] ?? 0;
  const inList = follows('and|,|to|-|or') && follows('clock', 2);
  const afterDose = lastKind(match) === 'pm' && follows(`number|daily|${UNIT}`);
  return hour >= 5 || (hour >= 1 && (inList || afterDose || follows('at|clock')));
}

/** "At 20" and "at 0800" are on the 24-hour clock. "At 8" could be either end of the day. */
export function bareClock(time: Value): Term[] {
  if (!time || !Number.isInteger(time)) return [];
  const [hour, minute] = time < 100 ? [time, 0] : [Math.floor(time / 100), time % 100];
  return [term('clock', time > 12 && hour < 24 && minute < 60 ? hour * 60 + minute : null)];
}

/** "At 6 in the morning": of the two sixes, the one near that part of the day. */
export function hourInPart(match: Match): Term {
  const usual = HOURS[lastKind(match) as keyof typeof HOURS];
  const time = match.numbers[0] ?? NaN;
  const hour = [time, time + 12].find((each) => Math.abs(each - usual) <= 4);
  return hour && Number.isInteger(hour) ? term('clock', (hour % 24) * 60) : partOfDay(usual);
}
