import { File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { Linking, Platform } from 'react-native';
import ImagePicker, { type Image } from 'react-native-image-crop-picker';
import {
  type Photo,
  PHOTO_QUALITY,
  PHOTO_SIDE,
  refuseIfTooLarge,
  storedSize,
} from '@/domain/prescriptions/photo';
import type { Photos, PhotoSource } from '@/ports/photos';
import {
  expectLeftovers,
  expectNoLeftovers,
  learnFolderFrom,
  LENT_FOLDER,
  sweepPhotos,
} from './photoLeftovers';

export { sweepPhotos };

const DENIALS = ['E_NO_CAMERA_PERMISSION', 'E_NO_LIBRARY_PERMISSION'];

/** iOS gives a bare path. */
const fileUri = ({ path }: Image) => (path.startsWith('file://') ? path : `file://${path}`);

async function pickAndCrop(source: PhotoSource): Promise<Image> {
  const options = { mediaType: 'photo', compressImageQuality: 1 } as const;
  const whole = await (source === 'camera'
    ? ImagePicker.openCamera(options)
    : ImagePicker.openPicker(options));
  learnFolderFrom(whole.path);
  refuseIfTooLarge(whole.size);
  return ImagePicker.openCropper({
    ...options,
    path: fileUri(whole),
    freeStyleCropEnabled: true,
    cropperToolbarTitle: 'Crop to the prescription',
    // iOS shrinks a crop into a box of 200 unless given one. Android stretches a crop to fill it.
    ...(Platform.OS === 'ios' && storedSize(whole)),
  });
}

/** Android's cropper copies the location tags across. Saving from pixels leaves them behind. */
async function redraw(cropped: Image): Promise<Photo> {
  const context = ImageManipulator.manipulate(fileUri(cropped));
  if (Math.max(cropped.width, cropped.height) > PHOTO_SIDE) {
    context.resize({ width: storedSize(cropped).width });
  }
  const image = await context.renderAsync();
  const saved = await image.saveAsync({ format: SaveFormat.JPEG, compress: PHOTO_QUALITY });
  image.release();
  context.release();
  return { width: saved.width, height: saved.height, jpeg: await new File(saved.uri).bytes() };
}

let lent = 0;

export const photos: Photos = {
  async pick(source) {
    try {
      expectLeftovers();
      return await redraw(await pickAndCrop(source));
    } catch (error) {
      const code = error instanceof Error && 'code' in error ? String(error.code) : '';
      if (code === 'E_PICKER_CANCELLED') return 'cancelled';
      if (!DENIALS.includes(code)) throw error;
      // Nothing was taken, and cleaning up would ask for the permission again.
      expectNoLeftovers();
      return 'denied';
    } finally {
      // What a failed sweep leaves goes at the next launch.
      await sweepPhotos().catch(() => undefined);
    }
  },

  async lend(jpeg, job) {
    const file = new File(Paths.cache, LENT_FOLDER, `${lent++}.jpg`);
    try {
      file.create({ intermediates: true, overwrite: true });
      file.write(jpeg);
      return await job(file.uri);
    } finally {
      if (file.exists) file.delete();
    }
  },

  editor: null,
  openSettings: () => Linking.openSettings(),
};
