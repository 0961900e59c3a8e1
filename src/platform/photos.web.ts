import {
  type Photo,
  PHOTO_QUALITY,
  refuseIfTooLarge,
  type Size,
  storedSize,
} from '@/domain/prescriptions/photo';
import type { Photos, PhotoSource } from '@/ports/photos';
import { whiteCanvas } from './canvas.web';
import { CropArea } from './CropArea.web';

const JPEG = { type: 'image/jpeg' };

const toBlob = (jpeg: Uint8Array) => new Blob([jpeg as Uint8Array<ArrayBuffer>], JPEG);

async function redraw(
  file: Blob,
  sizeFor: (image: Size) => Size,
  draw: (context: OffscreenCanvasRenderingContext2D, image: ImageBitmap, size: Size) => void,
): Promise<Photo> {
  const image = await createImageBitmap(file);
  const size = sizeFor(image);
  const context = whiteCanvas(size);
  draw(context, image, size);
  image.close();
  const blob = await context.canvas.convertToBlob({ ...JPEG, quality: PHOTO_QUALITY });
  return { ...size, jpeg: new Uint8Array(await blob.arrayBuffer()) };
}

function chooseFile(source: PhotoSource) {
  const input = document.createElement('input');
  Object.assign(input, { type: 'file', accept: 'image/*', hidden: true });
  if (source === 'camera') input.setAttribute('capture', 'environment');
  // Safari reports no choice for an input that is not in the page.
  document.body.append(input);
  return new Promise<File | undefined>((resolve) => {
    input.onchange = input.oncancel = () => resolve(input.files?.[0]);
    input.click();
  }).finally(() => input.remove());
}

export const photos: Photos = {
  async pick(source) {
    const file = await chooseFile(source);
    if (!file) return 'cancelled';
    refuseIfTooLarge(file.size);
    return redraw(file, storedSize, (context, image, { width, height }) =>
      context.drawImage(image, 0, 0, width, height),
    );
  },

  lend(jpeg, job) {
    const uri = URL.createObjectURL(toBlob(jpeg));
    return job(uri).finally(() => URL.revokeObjectURL(uri));
  },

  editor: {
    CropArea,
    async crop(photo, area) {
      // Each saving as JPEG blurs the small print a little more.
      if (area.width === 100 && area.height === 100) return photo;
      const { jpeg, width, height } = photo;
      const across = (share: number) => Math.round((share * width) / 100);
      const down = (share: number) => Math.round((share * height) / 100);
      return redraw(
        toBlob(jpeg),
        () => storedSize({ width: across(area.width), height: down(area.height) }),
        (context, image) => context.drawImage(image, -across(area.left), -down(area.top)),
      );
    },
    turn: ({ jpeg }) =>
      redraw(
        toBlob(jpeg),
        ({ width, height }) => ({ width: height, height: width }),
        (context, image) => {
          context.rotate(Math.PI / 2);
          context.drawImage(image, 0, -image.height);
        },
      ),
  },

  openSettings: null,
};
