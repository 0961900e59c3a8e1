const BEYOND_ASCII = /[^ -~\n]/;
// Latin, Greek and Cyrillic accents, Hebrew and Arabic vowel points, and invisible marks.
const MARKS = /[\u0300-\u036F]|[\u05B0-\u05BD]|[\u064B-\u065F]|[\u00AD\u200B]|\uFE0F/g;

/** What Unicode keeps apart and a person searching does not. */
const PLAIN: Record<string, string> = {
  '‘': "'",
  '’': "'",
  '‚': "'",
  ʼ: "'",
  '“': '"',
  '”': '"',
  '„': '"',
  '‐': '-',
  '–': '-',
  '—': '-',
  '⁄': '/',
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ς: 'σ',
};
const HAS_PLAIN_FORM = new RegExp(`[${Object.keys(PLAIN).join('')}]`, 'g');

/** Text without its case, accents, character width or curly quotes. */
export function fold(text: string): string {
  if (!BEYOND_ASCII.test(text)) return text.toLowerCase();
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(MARKS, '')
    .replace(HAS_PLAIN_FORM, (character) => PLAIN[character] ?? character);
}
