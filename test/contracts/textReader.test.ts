import TextRecognition, { type TextLine } from '@react-native-ml-kit/text-recognition';
import { File, Paths } from 'expo-file-system';
import { textReader } from '@/platform/textReader';
import { fakeTextReader } from '../fakes/textReader';

jest.mock('@react-native-ml-kit/text-recognition', () => ({ recognize: jest.fn() }));

const recognize = jest.mocked(TextRecognition.recognize);
const photo = new File(Paths.cache, 'photo.jpg');
const NOTHING = { text: '', blocks: [] };

function mlKitSees(text: string, place: Partial<TextLine> = {}) {
  const lines = [{ text, elements: [], recognizedLanguages: [], ...place }];
  recognize.mockResolvedValue({
    text,
    blocks: text ? [{ text, lines, recognizedLanguages: [] }] : [],
  });
}

beforeEach(() => {
  recognize.mockReset();
  photo.write('jpeg');
});

const fake = fakeTextReader();

describe.each([
  ['the fake', fake, fake.willRead],
  ['the phone adapter', textReader, mlKitSees],
])('%s', (_, reader, sees) => {
  it('gives the text in blocks and lines', async () => {
    const text = 'Sertraline 50 mg';
    sees(text);
    expect(await reader.recognize(photo.uri)).toEqual({
      text,
      blocks: [{ text, lines: [{ text }] }],
    });
  });

  it('gives nothing for a photo with no text', async () => {
    sees('');
    expect(await reader.recognize(photo.uri)).toEqual(NOTHING);
  });

  it('rejects when cancelled', async () => {
    sees('Sertraline 50 mg');
    const cancel = new AbortController();
    const reading = reader.recognize(photo.uri, { signal: cancel.signal });
    cancel.abort();
    await expect(reading).rejects.toThrow('Cancelled');
  });
});

it.each([
  photo.uri.replace('file://', ''),
  `${photo.uri}.missing`,
  'https://example.invalid/a.jpg',
])('keeps %s from ML Kit', async (uri) => {
  expect(await textReader.recognize(uri)).toEqual(NOTHING);
  expect(recognize).not.toHaveBeenCalled();
});

it('turns a failure of ML Kit into no text', async () => {
  recognize.mockRejectedValue(new Error('Text recognition failed'));
  expect(await textReader.recognize(photo.uri)).toEqual(NOTHING);
});

it('passes on where a line is and how it slopes', async () => {
  const frame = { left: 0, top: 0, width: 100, height: 30 };
  const corner = (x: number, y: number) => ({ x, y });
  mlKitSees('1-0-1', {
    frame,
    cornerPoints: [corner(0, 0), corner(100, 10), corner(100, 30), corner(0, 20)],
  });
  const { blocks } = await textReader.recognize(photo.uri);
  expect(blocks[0]?.lines).toEqual([{ text: '1-0-1', frame, slope: 0.1 }]);
});
