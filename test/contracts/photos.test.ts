import { Directory, File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import { Platform } from 'react-native';
import ImagePicker, { type Image } from 'react-native-image-crop-picker';
import { photos, sweepPhotos } from '@/platform/photos';
import type { Photos } from '@/ports/photos';
import { fakePhotos, photoOf } from '../fakes/photos';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('react-native-image-crop-picker', () => ({
  openCamera: jest.fn(),
  openPicker: jest.fn(),
  openCropper: jest.fn(),
  clean: jest.fn(),
  cleanSingle: jest.fn(),
}));

const isAndroid = Platform.OS === 'android';
const picker = jest.mocked(ImagePicker);
const APP = Paths.cache.uri.split('/').filter(Boolean).at(-2);
const SHARED = `/storage/1A2B-3C4D/Android/data/${APP}`;
const PICKER_CACHE = '/private/react-native-image-crop-picker';
const CROP = { width: 3000, height: 1500 };
const TOO_LARGE = 50 * 1024 * 1024 + 1;

/** The picker's files, which lie outside the folders that expo-file-system reaches. */
const disk = new Map<string, { width: number; height: number }>();
const bare = (uri: string) => uri.replace('file://', '');
const coded = (code: string) => Object.assign(new Error(code), { code });
const filesIn = (folder: Directory): string[] =>
  folder.list().flatMap((item) => (item instanceof Directory ? filesIn(item) : item.uri));
const leftovers = () => [...disk.keys(), ...filesIn(Paths.cache)];

async function saved(path: string, shape = { width: 4000, height: 3000 }, size = 1000) {
  disk.set(path, shape);
  return { ...shape, size, path: isAndroid ? `file://${path}` : path } as Image;
}

function removeUnder(folder: string) {
  return [...disk.keys()].filter((path) => path.startsWith(bare(folder)) && disk.delete(path));
}

function manipulate(uri: string) {
  let shape = uri.startsWith('file://') ? disk.get(bare(uri)) : undefined;
  async function saveAsync() {
    const file = new File(Paths.cache, 'ImageManipulator', 'out.jpg');
    file.create({ intermediates: true });
    file.write('pixels');
    return { ...shape, uri: file.uri };
  }
  return {
    resize({ width }: { width: number }) {
      shape &&= { width, height: (shape.height * width) / shape.width };
    },
    renderAsync: async () => ({ saveAsync, release: jest.fn() }),
    release: jest.fn(),
  };
}

const shot = `${isAndroid ? `${SHARED}/files/Pictures` : PICKER_CACHE}/shot.jpg`;

beforeEach(() => {
  jest.clearAllMocks();
  disk.clear();
  (ImageManipulator.manipulate as jest.Mock).mockImplementation(manipulate);
  picker.openCamera.mockImplementation(() => saved(shot));
  picker.openPicker.mockImplementation(() =>
    saved(`${isAndroid ? `${SHARED}/cache/temp` : PICKER_CACHE}/copy.jpg`),
  );
  picker.openCropper.mockImplementation(({ width, height }) => {
    const fit = Math.min((width ?? 200) / CROP.width, (height ?? 200) / CROP.height);
    const fitted = { width: CROP.width * fit, height: CROP.height * fit };
    const stretched = width && height ? { width, height } : CROP;
    return saved(`${PICKER_CACHE}/crop.jpg`, isAndroid ? stretched : fitted);
  });
  picker.clean.mockImplementation(async () => void removeUnder(PICKER_CACHE));
  picker.cleanSingle.mockImplementation(async (path) => {
    if (removeUnder(path).length === 0) throw coded('E_ERROR_WHILE_CLEANING_FILES');
  });
});

type Ending = 'photo' | 'tooLarge' | 'cancelled' | 'denied';
const fake = fakePhotos();

describe.each<[string, Photos, Record<Ending, () => unknown>]>([
  [
    'the fake',
    fake,
    {
      photo: () => fake.willGive(photoOf('pixels')),
      tooLarge: () => fake.willGive({ ...CROP, jpeg: new Uint8Array(TOO_LARGE) }),
      cancelled: () => fake.willGive('cancelled'),
      denied: () => fake.willGive('denied'),
    },
  ],
  [
    'the phone adapter',
    photos,
    {
      photo: () => undefined,
      tooLarge: () => picker.openCamera.mockImplementation(() => saved(shot, CROP, TOO_LARGE)),
      cancelled: () => picker.openCropper.mockRejectedValue(coded('E_PICKER_CANCELLED')),
      denied: () => picker.openCamera.mockRejectedValue(coded('E_NO_CAMERA_PERMISSION')),
    },
  ],
])('%s', (_, port, endsIn) => {
  afterEach(() => expect(leftovers()).toEqual([]));

  it('gives a photo saved from its pixels', async () => {
    endsIn.photo();
    const picked = await port.pick('library');
    expect(typeof picked === 'object' && new TextDecoder().decode(picked.jpeg)).toBe('pixels');
  });

  it.each(['cancelled', 'denied'] as const)('says that the pick was %s', async (ending) => {
    endsIn[ending]();
    expect(await port.pick('camera')).toBe(ending);
  });

  it('refuses a photo over 50 MB', async () => {
    endsIn.tooLarge();
    await expect(port.pick('camera')).rejects.toThrow('50 MB');
  });

  it('lends a file address, and passes on the result or the failure', async () => {
    expect(await port.lend(Uint8Array.of(1), async (uri) => uri)).toMatch(/^file:\/\//);
    await expect(port.lend(Uint8Array.of(1), () => Promise.reject(coded('X')))).rejects.toThrow(
      'X',
    );
  });
});

it('keeps a crop sharp and unstretched', async () => {
  expect(await photos.pick('camera')).toMatchObject({ width: 2000, height: 1000 });
});

it('never deletes the original that an older Android hands over', async () => {
  const original = '/storage/emulated/0/DCIM/Camera/original.jpg';
  picker.openPicker.mockImplementation(() => saved(original));
  await photos.pick('library');
  expect(leftovers()).toEqual([original]);
});

it('sweeps at launch what a kill in the cropper left, and otherwise leaves the picker alone', async () => {
  await sweepPhotos();
  expect(picker.clean).not.toHaveBeenCalled();

  await new Promise((reachedCropper) => {
    picker.openCropper.mockImplementation(() => new Promise(() => reachedCropper(true)));
    void photos.pick('camera');
  });
  expect(leftovers()).toEqual([shot]);
  await sweepPhotos();
  expect(leftovers()).toEqual([]);
});
