import { nowAt, toInstant } from '@/domain/time/wallClock';

/** A clock that moves only when told. Times are local, `YYYY-MM-DDTHH:mm`. */
export function fakeClock(start = '2027-04-15T08:02', startZone = 'Europe/London') {
  let zone = startZone;
  let at = toInstant(start, zone);
  let uptime = 0;
  const listeners = new Set<() => void>();
  const tick = () => [...listeners].forEach((listener) => listener());

  function pass(ms: number) {
    at += ms;
    uptime += ms;
    tick();
  }

  return {
    now: () => nowAt(at, zone),
    monotonic: () => uptime,
    onTick(listener: () => void) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },

    /** Time really goes by. */
    pass,
    passUntil: (local: string) => pass(toInstant(local, zone) - at),
    /** Someone sets the device's date and time. */
    setTo(local: string) {
      at = toInstant(local, zone);
      tick();
    },
    travelTo(newZone: string) {
      zone = newZone;
      tick();
    },
  };
}
