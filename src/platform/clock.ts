import { getCalendars } from 'expo-localization';
import { MINUTE_MS, nowAt } from '@/domain/time/wallClock';
import type { Clock } from '@/ports/clock';
import { lifecycle } from './lifecycle';

// Android announces no change of zone, so the system is asked again whenever the answer is stale.
const ZONE_FRESH_MS = 1000;
let known = { zone: 'UTC', at: -Infinity };

/** Android may name a zone such as "GMT+08:00", which Intl refuses. The nearest hour stands in. */
function usable(timeZone: string): string {
  try {
    new Intl.DateTimeFormat('en-US', { timeZone }).format();
    return timeZone;
  } catch {
    const hoursWest = Math.round(new Date().getTimezoneOffset() / 60);
    return `Etc/GMT${hoursWest < 0 ? '' : '+'}${hoursWest}`;
  }
}

function zoneAt(at: number): string {
  if (Math.abs(at - known.at) >= ZONE_FRESH_MS) {
    const named = getCalendars()[0].timeZone ?? known.zone;
    known = { zone: named === known.zone ? named : usable(named), at };
  }
  return known.zone;
}

export const clock: Clock = {
  now() {
    const at = Date.now();
    return nowAt(at, zoneAt(at));
  },

  monotonic: () => performance.now(),

  onTick(listener) {
    const untilNextMinute = () => MINUTE_MS - (Date.now() % MINUTE_MS);
    let timer = setTimeout(tick, untilNextMinute());
    function tick() {
      clearTimeout(timer);
      timer = setTimeout(tick, untilNextMinute());
      known = { ...known, at: -Infinity };
      listener();
    }
    const stopWatching = lifecycle.onChange((phase) => {
      if (phase === 'active') tick();
    });
    return () => {
      clearTimeout(timer);
      stopWatching();
    };
  },
};
