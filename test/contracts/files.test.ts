import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import Share from 'react-native-share';
import { files, sweepFiles } from '@/platform/files';
import { filesContract } from './files';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('react-native-share', () => ({ open: jest.fn() }));

const chosenFolder = new Directory(Paths.document, 'Chosen');
const coded = (code: string) => Object.assign(new Error(code), { code });
const filesIn = (folder: Directory): File[] =>
  folder.list().flatMap((item) => (item instanceof File ? item : filesIn(item)));
let shared: Uint8Array | undefined;

function picks(bytes: Uint8Array | null) {
  jest.mocked(getDocumentAsync).mockImplementationOnce(async () => {
    if (!bytes) return { canceled: true, assets: null };
    const copy = new File(Paths.cache, 'DocumentPicker', 'copy.csv');
    copy.create({ intermediates: true });
    copy.write(bytes);
    return { canceled: false, assets: [{ uri: copy.uri, name: 'export.csv', lastModified: 0 }] };
  });
}

async function fileOf(byte: number) {
  const file = await files.create('diary.csv', 'text/csv');
  await file.append(Uint8Array.of(byte));
  return file;
}

beforeEach(async () => {
  await sweepFiles();
  if (chosenFolder.exists) chosenFolder.delete();
  chosenFolder.create();
  shared = undefined;
  jest.spyOn(Directory, 'pickDirectoryAsync').mockResolvedValue(chosenFolder);
  jest.spyOn(File.prototype, 'copy').mockImplementation(async function (this: File, folder) {
    if (new File(folder, this.name).exists) throw coded('ERR_DESTINATION_ALREADY_EXISTS');
    this.copySync(folder);
  });
  jest.mocked(Share.open).mockImplementation(async ({ url = '' }) => {
    shared = await new File(url).bytes();
    return { success: true, message: '' };
  });
});

afterEach(() => jest.useRealTimers());

filesContract(files, { picks, received: async () => shared ?? filesIn(chosenFolder)[0]?.bytes() });

it('leaves no copy once files are released', async () => {
  picks(Uint8Array.of(1));
  const picked = await files.pick();
  const made = await fileOf(2);
  await made.handOver();
  expect(filesIn(Paths.cache)).toHaveLength(2);
  await picked?.release();
  await made.release();
  expect(filesIn(Paths.cache)).toEqual([]);
});

it('sweeps what a killed app left behind', async () => {
  picks(Uint8Array.of(1));
  await files.pick();
  await fileOf(2);
  await sweepFiles();
  expect(filesIn(Paths.cache)).toEqual([]);
});

it('deletes a shared file at once on iOS, and on Android after time to read it', async () => {
  jest.useFakeTimers();
  // On Android an app that sets no result looks like a cancel, and may still read the file.
  jest.mocked(Share.open).mockResolvedValue({ success: false, dismissedAction: true, message: '' });
  const file = await fileOf(1);
  expect(await file.handOver('app')).toBe(false);
  await file.release();
  expect(filesIn(Paths.cache)).toHaveLength(Platform.OS === 'android' ? 1 : 0);
  await jest.runAllTimersAsync();
  expect(filesIn(Paths.cache)).toEqual([]);
});

if (Platform.OS === 'android') {
  it('saves beside a file of the same name, never over it', async () => {
    for (const byte of [1, 2, 3]) await (await fileOf(byte)).handOver('folder');
    expect(filesIn(chosenFolder).map((file) => [file.name, ...file.bytesSync()])).toEqual([
      ['diary.csv', 1],
      ['diary-2.csv', 2],
      ['diary-3.csv', 3],
    ]);
  });

  it('tells backing out of the folder picker from a copy that failed', async () => {
    const file = await fileOf(1);
    jest.mocked(Directory.pickDirectoryAsync).mockRejectedValueOnce(coded('ERR_PICKER_CANCELLED'));
    expect(await file.handOver('folder')).toBe(false);
    jest.mocked(File.prototype.copy).mockRejectedValueOnce(new Error('ENOSPC'));
    await expect(file.handOver('folder')).rejects.toThrow('ENOSPC');
  });
}
