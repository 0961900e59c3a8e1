import { type Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import Share from 'react-native-share';
import { documents } from '@/platform/documents';

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('react-native-share', () => ({ open: jest.fn() }));
jest.mock('react-native-webview', () => ({}));

const DOCUMENT = { fileName: 'Diary-2027-03', html: '<p>March</p>', paper: 'A4' } as const;
const filesIn = (folder: Directory): File[] =>
  folder.list().flatMap((item) => (item instanceof File ? item : filesIn(item)));

function writePlainPdf() {
  const file = new File(Paths.cache, 'Print', 'random.pdf');
  file.create({ intermediates: true });
  file.write('%PDF');
  return { uri: file.uri, numberOfPages: 1 };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('prints at the paper’s size, shares a named PDF and leaves no copy', async () => {
  const shared: unknown[] = [];
  jest.mocked(printToFileAsync).mockImplementation(async () => writePlainPdf());
  jest.mocked(Share.open).mockImplementation(async ({ url = '', type }) => {
    shared.push(new File(url).name, type, await new File(url).text());
    return { success: true, message: '' };
  });
  await documents.share(DOCUMENT);
  await jest.runAllTimersAsync();

  expect(jest.mocked(printToFileAsync).mock.lastCall).toMatchObject([
    { html: DOCUMENT.html, width: 595, height: 842 },
  ]);
  expect(shared).toEqual(['Diary-2027-03.pdf', 'application/pdf', '%PDF']);
  expect(filesIn(Paths.cache)).toEqual([]);
});

it('leaves no part of a PDF when printing fails', async () => {
  jest.mocked(printToFileAsync).mockImplementation(async () => {
    writePlainPdf();
    throw new Error('ENOSPC');
  });
  await expect(documents.share(DOCUMENT)).rejects.toThrow('ENOSPC');
  expect(filesIn(Paths.cache)).toEqual([]);
});
