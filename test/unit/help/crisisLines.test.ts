import { CRISIS_LINES, crisisLineFor } from '@/domain/help/crisisLines';
import { diallable } from '@/domain/help/phone';

it('dials each region’s own line, leading zeros included', () => {
  const dialled = CRISIS_LINES.map(({ region, phone }) => [region, diallable(phone)]);
  expect(Object.fromEntries(dialled)).toEqual({
    US: '988',
    CA: '988',
    GB: '116123',
    IE: '116123',
    AU: '131114',
    NZ: '1737',
    FR: '3114',
    DE: '08001110111',
    ES: '024',
    IN: '14416',
    JP: '0120279338',
    KR: '109',
    BR: '188',
  });
});

it('offers a text only where the line takes one', () => {
  expect(CRISIS_LINES.filter((line) => line.takesTexts).map((line) => line.region)).toEqual([
    'CA',
    'NZ',
    'US',
  ]);
});

it.each(['AT', 'MX', 'PT', '419', '', null])('guesses no number for the region %p', (region) => {
  expect(crisisLineFor(region)).toBeUndefined();
});

it.each([
  ['(020) 7946-0018', '02079460018'],
  ['+44 (0)20 7946 0018', '+442079460018'],
  ['\u202A+1 202\u2011555\u00A00142\u202C', '+12025550142'],
  ['０７７００ ９００１２３', '07700900123'],
  ['020 7946 0018,12#', '02079460018,12%23'],
  ['020 7946 0018 ext 12', undefined],
  ['999?body=hello', undefined],
  ['ask Sam', undefined],
  ['', undefined],
])('reads the contact number %p as %p', (typed, dialled) => {
  expect(diallable(typed)).toBe(dialled);
});
