import fc from 'fast-check';
import { excerpt, searchKey } from '@/domain/search/match';

const marked = (text: string, query: string) =>
  excerpt(text, searchKey(query).trim())
    .map((part) => (part.match ? `[${part.text}]` : part.text))
    .join('');

it.each([
  ['Talked about the Dosage.', 'dosage', 'Talked about the [Dosage].'],
  ['Up to 50 mg now', '50mg', 'Up to [50 mg] now'],
  ['Up to 50mg now', '50 MG', 'Up to [50mg] now'],
  ['Up to 50 mg now', '50', 'Up to [50] mg now'],
  ['Up to 50 mg now', 'mg', 'Up to 50 [mg] now'],
  ['Lorazepam 0,5 mg', '0.5mg', 'Lorazepam [0,5 mg]'],
  ['Très fatiguée', 'fatiguee', 'Très [fatiguée]'],
  ['cafe\u0301 visit', 'café', '[cafe\u0301] visit'],
  ['I can’t sleep', "can't", 'I [can’t] sleep'],
  ['ＳＳＲＩを１錠', 'ssri', '[ＳＳＲＩ]を１錠'],
  ['Große Angst', 'grosse', '[Große] Angst'],
  ['😔😔 ТРЕВОГА', 'тревога', '😔😔 [ТРЕВОГА]'],
  ['slept\n  badly', 'slept badly', '[slept badly]'],
  ['a (b) .* c', '.*', 'a (b) [.*] c'],
])('marks in %j what %j means', (text, query, expected) => {
  expect(marked(text, query)).toBe(expected);
});

it('starts a long text shortly before its match', () => {
  expect(marked(`${'many words '.repeat(300)}then the dosage`, 'dosage')).toBe(
    '…many words many words then the [dosage]',
  );
});

it('finds every piece of a text that is typed as it stands', () => {
  const piece = fc.constantFrom(
    '1',
    '05',
    ',',
    '.',
    ' ',
    '\n',
    'mg',
    'É',
    'ß',
    'Σ',
    '’',
    '😔',
    '眠',
  );
  const pieces = fc.array(piece, { maxLength: 6 }).map((parts) => parts.join(''));
  fc.assert(
    fc.property(pieces, pieces, pieces, (before, query, after) => {
      expect(searchKey(before + query + after)).toContain(searchKey(query).trim());
    }),
    { seed: 3, numRuns: 3000 },
  );
});
