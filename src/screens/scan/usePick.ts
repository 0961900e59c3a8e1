import { useEffect, useState } from 'react';
import { startScan } from '@/diary/prescriptions/scan';
import { Refusal } from '@/domain/refusal';
import type { Photos, PhotoSource, Picked } from '@/ports/photos';
import { useWrite } from '../common/useWrite';

const UNUSABLE = 'That photo could not be opened. Try another, or enter the medication manually.';

/**
 * The diary can lock while the camera is up, which takes every screen away. The pick waits here,
 * under its screen's key, until that screen is back and can seal the photo.
 */
const waiting = new Map<string, Promise<Picked>>();

type PickProblem = { kind: 'denied' } | { kind: 'failed'; message: string };

export function usePick(photos: Photos, screenKey: string) {
  const write = useWrite();
  const [picking, setPicking] = useState(() => waiting.get(screenKey));
  const [problem, setProblem] = useState<PickProblem>();

  useEffect(() => {
    if (!picking) return waiting.clear();
    let onScreen = true;
    picking
      .then(async (picked) => {
        if (!onScreen || picked === 'cancelled') return;
        if (picked === 'denied') setProblem({ kind: 'denied' });
        else await write((tx) => startScan(tx, picked, photos.editor ? 'crop' : 'read'));
      })
      .catch((error: unknown) =>
        setProblem({
          kind: 'failed',
          message: error instanceof Refusal ? error.message : UNUSABLE,
        }),
      )
      .finally(() => onScreen && setPicking(undefined));
    return () => {
      onScreen = false;
    };
  }, [picking, photos, write]);

  function pick(source: PhotoSource) {
    if (waiting.has(screenKey)) return;
    const started = photos.pick(source);
    waiting.set(screenKey, started);
    setProblem(undefined);
    setPicking(started);
  }

  const openSettings = () => void photos.openSettings?.();

  return { pick, isPicking: picking !== undefined, problem, openSettings };
}
