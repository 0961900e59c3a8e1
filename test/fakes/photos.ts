import { type Photo, refuseIfTooLarge } from '@/domain/prescriptions/photo';
import type { Photos, PhotoSource, Picked } from '@/ports/photos';

/** A stand-in photo whose bytes are the words printed on it, so a test can look for leaks. */
export const photoOf = (print: string): Photo => ({
  width: 1200,
  height: 900,
  jpeg: new TextEncoder().encode(print),
});

export function fakePhotos() {
  let next: Picked | Promise<Picked> = 'cancelled';
  const asked: PhotoSource[] = [];
  /** The plain copies that exist now, by address. */
  const lent = new Map<string, Uint8Array>();
  let loans = 0;

  const port: Photos = {
    async pick(source) {
      asked.push(source);
      const picked = await next;
      if (typeof picked !== 'string') refuseIfTooLarge(picked.jpeg.length);
      return picked;
    },
    lend(jpeg, job) {
      const uri = `file:///lent/${loans++}.jpg`;
      lent.set(uri, jpeg);
      return job(uri).finally(() => lent.delete(uri));
    },
    editor: null,
    openSettings: async () => undefined,
  };

  return {
    ...port,
    asked,
    lent,
    /** What the next pick ends in. A promise keeps the camera open until it settles. */
    willGive(picked: typeof next) {
      next = picked;
    },
  };
}
