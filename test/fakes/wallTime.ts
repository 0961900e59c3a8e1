// Time zones worked out apart from the app's own code, so that a fault there cannot hide here.

export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** A reading of a clock on the wall, as if it were UTC. */
export type Wall = number;

const zones = new Map<string, { names: Intl.DateTimeFormat; offsets: Map<number, number> }>();

function offsetAt(at: number, timeZone: string): number {
  let zone = zones.get(timeZone);
  if (!zone) {
    const names = new Intl.DateTimeFormat('en', { timeZone, timeZoneName: 'longOffset' });
    zones.set(timeZone, (zone = { names, offsets: new Map() }));
  }
  const halfHour = Math.floor(at / (HOUR / 2));
  let offset = zone.offsets.get(halfHour);
  if (offset === undefined) {
    const [, sign, hours = 0, minutes = 0] = /GMT(.)(\d+):(\d+)/.exec(zone.names.format(at)) ?? [];
    offset = (sign === '+' ? 1 : -1) * (Number(hours) * HOUR + Number(minutes) * MINUTE);
    zone.offsets.set(halfHour, offset);
  }
  return offset;
}

export const wallAt = (at: number, zone: string): Wall => at + offsetAt(at, zone);

/** The first time that the clock reads so. A skipped reading moves forward by the gap. */
export function instantOf(wall: Wall, zone: string): number {
  const earlier = wall - offsetAt(wall - DAY, zone);
  const later = wall - offsetAt(wall + DAY, zone);
  return wallAt(earlier, zone) !== wall && wallAt(later, zone) === wall ? later : earlier;
}

export const midnightOf = (wall: Wall): Wall => wall - (wall % DAY);
/** 0 is Sunday. */
export const weekdayAt = (wall: Wall) => (Math.floor(wall / DAY) + 4) % 7;
export const wallText = (wall: Wall) => new Date(wall).toISOString().slice(0, 16);
export const readWall = (text: string): Wall => Date.parse(`${text}Z`);
