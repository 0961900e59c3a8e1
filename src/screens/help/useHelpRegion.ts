import { useEffect, useState } from 'react';
import { lobbyOf } from '@/diary/vault/lobby';
import { crisisLineFor } from '@/domain/help/crisisLines';
import { useFormats, usePorts } from '../common/device';

/** The person's choice of region, or else the device's. It needs no open diary. */
export function useHelpRegion() {
  const ports = usePorts();
  const { locale } = useFormats();
  const [chosen, setChosen] = useState<string>();
  const [forgotten, setForgotten] = useState(false);

  useEffect(() => {
    lobbyOf(ports)
      .read<string>('helpRegion')
      .then((stored) => setChosen((meanwhile) => meanwhile ?? stored))
      .catch(() => {
        // Help has to show even when storage fails. The device's region stands, under its name.
      });
  }, [ports]);

  function choose(region: string) {
    setChosen(region);
    lobbyOf(ports)
      .update('helpRegion', () => region)
      .then(
        () => setForgotten(false),
        () => setForgotten(true),
      );
  }

  return { line: crisisLineFor(chosen ?? locale.region), choose, forgotten };
}
