import type { Day } from './days';

export type EpochMs = number;
/** `HH:mm` on the clock on the wall. */
export type TimeOfDay = string;
/** `YYYY-MM-DDTHH:mm` on the clock on the wall, in whatever zone the device is. Sorts as text. */
export type LocalTime = string;

/** An instant, and how it reads in the device's zone. */
export interface Now {
  at: EpochMs;
  /** An IANA name. */
  zone: string;
  day: Day;
  time: TimeOfDay;
}

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
const DAY_MS = 24 * HOUR_MS;

export const localTime = ({ day, time }: { day: Day; time: TimeOfDay }): LocalTime =>
  `${day}T${time}`;
export const dayOf = (local: LocalTime): Day => local.slice(0, 10);
export const timeOf = (local: LocalTime): TimeOfDay => local.slice(11, 16);
export const minutesOf = (time: TimeOfDay) => Number(time.slice(0, 2)) * 60 + Number(time.slice(3));

interface ZoneRules {
  reader: Intl.DateTimeFormat;
  /** Offsets at UTC midnights. Intl is slow on phones, and most days need only these. */
  midnights: Map<EpochMs, number>;
}

const zones = new Map<string, ZoneRules>();

function rulesOf(zone: string): ZoneRules {
  const rules = zones.get(zone) ?? {
    reader: new Intl.DateTimeFormat('en-US', {
      timeZone: zone,
      hour12: false,
      year: 'numeric',
      month: 'numeric',
      day: 'numeric',
      hour: 'numeric',
      minute: 'numeric',
    }),
    midnights: new Map<EpochMs, number>(),
  };
  zones.set(zone, rules);
  return rules;
}

// Local `Date` getters keep a phone's old zone until restart, so the zone is always spelled out.
function readOffset(at: EpochMs, { reader }: ZoneRules): number {
  const parts = reader.formatToParts(at);
  const part = (type: string) => Number(parts.find((each) => each.type === type)?.value);
  // Some engines call midnight 24.
  const hour = part('hour') % 24;
  const wall = Date.UTC(part('year'), part('month') - 1, part('day'), hour, part('minute'));
  return wall - Math.floor(at / MINUTE_MS) * MINUTE_MS;
}

function offsetAtMidnight(midnight: EpochMs, rules: ZoneRules): number {
  const offset = rules.midnights.get(midnight) ?? readOffset(midnight, rules);
  rules.midnights.set(midnight, offset);
  return offset;
}

function offsetAt(at: EpochMs, zone: string): number {
  const rules = rulesOf(zone);
  const midnight = Math.floor(at / DAY_MS) * DAY_MS;
  const offset = offsetAtMidnight(midnight, rules);
  return offset === offsetAtMidnight(midnight + DAY_MS, rules) ? offset : readOffset(at, rules);
}

export const toLocalTime = (at: EpochMs, zone: string): LocalTime =>
  new Date(at + offsetAt(at, zone)).toISOString().slice(0, 16);

/** A time that daylight saving skips moves forward by the gap; a repeated one means the first. */
export function toInstant(local: LocalTime, zone: string): EpochMs {
  const wall = Date.parse(`${local}:00Z`);
  const before = offsetAt(wall - DAY_MS, zone);
  const after = offsetAt(wall + DAY_MS, zone);
  if (before === after || offsetAt(wall - before, zone) === before) return wall - before;
  return offsetAt(wall - after, zone) === after ? wall - after : wall - before;
}

export function nowAt(at: EpochMs, zone: string): Now {
  const local = toLocalTime(at, zone);
  return { at, zone, day: dayOf(local), time: timeOf(local) };
}
