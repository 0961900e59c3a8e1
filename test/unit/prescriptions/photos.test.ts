import type { SeenWord } from '@/domain/prescriptions/image/engine';
import { generateImage, generateImageInBatches, pixel } from '@/domain/prescriptions/image/grey';
import { measurePrint } from '@/domain/prescriptions/image/levelling';
import { evenLighting } from '@/domain/prescriptions/image/lighting';
import { proofreader } from '@/domain/prescriptions/image/proofreading';

/** Rows of letter-sized blocks, dropping by `slope`. */
const isPrint = (x: number, y: number, slope = 0) => x % 14 < 6 && (y - x * slope + 400) % 40 < 12;

it('lifts a shadow off the paper and keeps the print under it', async () => {
  const even = await evenLighting(
    generateImage(400, 200, (x, y) => (isPrint(x, y) ? 30 : 240) * (x > 200 ? 0.45 : 1)),
    () => {},
  );
  expect([pixel(even, 310, 25), pixel(even, 310, 45)]).toEqual([255, 0]);
});

it('stops generating an image when the pause throws', async () => {
  const getPixel = jest.fn(() => 0);
  function cancelOnceStarted() {
    if (getPixel.mock.calls.length > 0) throw new Error('Cancelled');
  }

  await expect(generateImageInBatches(1, 1000, cancelOnceStarted, getPixel)).rejects.toThrow(
    'Cancelled',
  );
  expect(getPixel.mock.calls.length).toBeLessThan(100);
});

it('measures the tilt and size of print, and finds none on a blank page', () => {
  const print = measurePrint(generateImage(400, 200, (x, y) => (isPrint(x, y, 0.07) ? 0 : 255)));
  expect(print).toEqual({ angle: expect.closeTo(0.07, 2), letterHeight: 13 });
  expect(measurePrint(generateImage(400, 200, () => 255))).toBeNull();
});

describe('proofreading a number', () => {
  async function proofread([first = '', ...again]: string[], { point = false } = {}) {
    const page = generateImage(100, 60, (x, y) => {
      const digit = y >= 10 && y < 40 && ((x >= 10 && x < 30) || (x >= 46 && x < 66));
      return digit || (point && x >= 35 && x < 40 && y >= 35 && y < 40) ? 0 : 255;
    });
    const seen = (text: string, width: number): SeenWord[] => [
      { text, confidence: 95, frame: { left: 10, top: 10, width, height: 30 } },
    ];
    const engine = {
      readPage: async () => [],
      readLine: async () => seen(again.shift() ?? '', 100),
    };
    return (await proofreader(page, engine)(seen(first, 56)))[0];
  }

  it('is sure when the readings agree', async () => {
    expect(await proofread(['25', '25', '25'])).toMatchObject({ text: '25', sure: true });
  });

  it('is unsure when one reading objects', async () => {
    expect(await proofread(['25', '25', '75'])).toMatchObject({ sure: false });
  });

  it('is unsure when every reading misses a point that is in the pixels', async () => {
    expect(await proofread(['25', '25', '25'], { point: true })).toMatchObject({ sure: false });
  });

  it.each([
    [['Smg', 'Smg', 'Smg', '5mg'], '5mg'],
    [['2mg/5ml', '2mg/Sml', '2mg/5ml'], '2mg/5ml'],
    [['25', '25S', '25'], '25'],
  ])('sees past a letter that looks like the digit in %j', async (readings, text) => {
    expect(await proofread(readings)).toMatchObject({ text, sure: true });
  });

  it.each([[['Smg', 'Smg', 'Smg', 'Smg', 'Smg']], [['5', '5S', '5S']], [['Smg', '8mg', '8mg']]])(
    'never settles a digit on the word of a letter: %j',
    async (readings) => expect(await proofread(readings)).toMatchObject({ sure: false }),
  );

  it('closes the gaps that a close-up opens around a point', async () => {
    expect(await proofread(['2.5', '2 .5', '2. 5'], { point: true })).toMatchObject({ sure: true });
  });

  it.each([
    ['lsocarboxazid', 'Isocarboxazid'],
    ['lithium', 'lithium'],
  ])('takes the name %s to be %s', async (seen, text) => {
    expect(await proofread([seen])).toMatchObject({ text });
  });

  it('takes the point that the close-ups found', async () => {
    expect(await proofread(['25', '2.5', '2.5'], { point: true })).toMatchObject({
      text: '2.5',
      sure: true,
    });
  });
});
