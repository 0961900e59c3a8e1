import type { ComponentType } from 'react';
import type { Photo } from '@/domain/prescriptions/photo';
import type { Frame } from '@/domain/prescriptions/recognised';

export type PhotoSource = 'camera' | 'library';
export type Picked = Photo | 'cancelled' | 'denied';

export interface CropAreaProps {
  uri: string;
  /** In hundredths of the photo's width and height. */
  area: Frame;
  onChange: (area: Frame) => void;
}

export interface PhotoEditor {
  CropArea: ComponentType<CropAreaProps>;
  crop(photo: Photo, area: Frame): Promise<Photo>;
  /** A quarter turn clockwise. */
  turn(photo: Photo): Promise<Photo>;
}

export interface Photos {
  /** However it ends, no plain copy is left. Rejects with a Refusal when the photo is too large. */
  pick(source: PhotoSource): Promise<Picked>;
  /** Gives a photo an address that a TextReader can open, for as long as the job runs. */
  lend<Result>(jpeg: Uint8Array, job: (uri: string) => Promise<Result>): Promise<Result>;
  /** Null where picking already includes the crop. */
  editor: PhotoEditor | null;
  /** Null where there is no permission to deny. */
  openSettings: (() => Promise<void>) | null;
}
