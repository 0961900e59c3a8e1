import { Buffer } from 'buffer';
import { useEffect, useState } from 'react';
import { useDiary } from '../common/diary';

interface OpenedPhoto {
  jpeg: Uint8Array;
  /** Holds the picture itself, so that showing it writes no plain file. */
  uri: string;
}

/** Undefined while the sealed photo is being opened, and null if it does not open. */
export function usePhoto(id: string): OpenedPhoto | null | undefined {
  const diary = useDiary();
  const [opened, setOpened] = useState<{ id: string; photo: OpenedPhoto | null }>();

  useEffect(() => {
    void diary
      .photo(id)
      .catch(() => null)
      .then((jpeg) => {
        const uri = `data:image/jpeg;base64,${Buffer.from(jpeg ?? []).toString('base64')}`;
        setOpened({ id, photo: jpeg && { jpeg, uri } });
      });
  }, [diary, id]);

  return opened?.id === id ? opened.photo : undefined;
}
