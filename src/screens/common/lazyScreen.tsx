import { type ComponentType, useEffect, useState } from 'react';
import { Loading } from '@/ui/Loading';

export type LazyScreen<Props> = ComponentType<Props> & { preload(): Promise<unknown> };

/** Like `React.lazy`, but with no Suspense: its fallback would stay up for 300 ms at least. */
export function lazyScreen<Props extends object>(
  load: () => Promise<ComponentType<Props>>,
): LazyScreen<Props> {
  let loaded: { Screen: ComponentType<Props> } | undefined;
  const preload = async () => (loaded ??= { Screen: await load() });

  function Lazy(props: Props) {
    const [state, setState] = useState<typeof loaded | { error: unknown }>(loaded);
    useEffect(() => {
      if (!state) preload().then(setState, (error: unknown) => setState({ error }));
    }, [state]);

    if (!state) return <Loading />;
    if ('error' in state) throw state.error;
    return <state.Screen {...props} />;
  }

  return Object.assign(Lazy, { preload });
}
