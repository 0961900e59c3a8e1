import {
  type Context,
  createContext,
  type ReactNode,
  use,
  useEffect,
  useMemo,
  useState,
} from 'react';
import type { Day } from '@/domain/time/days';
import { createFormats, type Formats } from '@/domain/time/formats';
import type { Now } from '@/domain/time/wallClock';
import type { Ports } from '@/ports';

const PortsContext = createContext<Ports | null>(null);
const FormatsContext = createContext<Formats | null>(null);
const NowContext = createContext<Now | null>(null);
const TodayContext = createContext<Day | null>(null);
const RefreshContext = createContext<(() => void) | null>(null);

export function useProvided<Value>(context: Context<Value | null>): Value {
  const value = use(context);
  if (value === null) throw new Error('A provider is missing above this screen');
  return value;
}

export function DeviceProvider({ ports, children }: { ports: Ports; children: ReactNode }) {
  const [now, setNow] = useState(() => ports.clock.now());
  const [locale, setLocale] = useState(ports.locale);
  const formats = useMemo(() => createFormats(locale), [locale]);
  const refreshNow = useMemo(() => () => setNow(ports.clock.now()), [ports]);

  useEffect(() => {
    // A tick between the first render and this subscription would otherwise be missed.
    // eslint-disable-next-line react-hooks/set-state-in-effect -- runs once, before any screen mounts
    refreshNow();
    return ports.clock.onTick(refreshNow);
  }, [ports, refreshNow]);
  useEffect(
    () =>
      ports.lifecycle.onChange((phase) => {
        if (phase !== 'active') return;
        const fresh = ports.locale();
        setLocale((known) => (JSON.stringify(known) === JSON.stringify(fresh) ? known : fresh));
      }),
    [ports],
  );

  return (
    <PortsContext value={ports}>
      <FormatsContext value={formats}>
        <RefreshContext value={refreshNow}>
          <TodayContext value={now.day}>
            <NowContext value={now}>{children}</NowContext>
          </TodayContext>
        </RefreshContext>
      </FormatsContext>
    </PortsContext>
  );
}

export const usePorts = () => useProvided(PortsContext);

export const useFormats = () => useProvided(FormatsContext);

/** Moves on each minute, on return to the app, and with each change to doses. */
export const useNow = () => useProvided(NowContext);

/** Moves on only at midnight, so it redraws less. */
export const useToday = () => useProvided(TodayContext);

export const useRefreshNow = () => useProvided(RefreshContext);
