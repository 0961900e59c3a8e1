import { getCalendars } from 'expo-localization';
import { MINUTE_MS, nowAt } from '@/domain/time/wallClock';
import type { Clock } from '@/ports/clock';
import { lifecycle } from './lifecycle';

// Android announces no change of zone, so the system is asked again whenever the answer is stale.
const ZONE_FRESH_MS = 1000;
let known = { zone: 'UTC', at: -Infinity };

function zoneAt(at: number): string {
  if (Math.abs(at - known.at) >= ZONE_FRESH_MS) {
    known = { zone: getCalendars()[0].timeZone ?? known.zone, at };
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
