// Spaces, brackets, dashes, and the direction marks that come along when a number is pasted.
const LAYOUT = /[\s()./\u2010-\u2015\u200E\u200F\u202A-\u202E\u2066-\u2069-]/g;
const DIALLABLE = /^\+?\d{3}[\d,;*#]*$/;

/** The number as a dialler takes it. Nothing for "123 ext 4", which would ring someone else. */
export function diallable(typed: string): string | undefined {
  const plain = typed.normalize('NFKC');
  // The bracketed zero of "+44 (0)20" is for callers who leave the country code out.
  const number = (plain.includes('+') ? plain.replace('(0)', '') : plain).replace(LAYOUT, '');
  return DIALLABLE.test(number) ? number.replaceAll('#', '%23') : undefined;
}
