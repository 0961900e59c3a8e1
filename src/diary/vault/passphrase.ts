import { characterCount } from '@/domain/text/characters';

const SHORTEST = 12;
const FEWEST_DIFFERENT = 5;

export const PASSPHRASE_HINT = `At least ${SHORTEST} characters. Four unrelated words work well.`;

/** Why a passphrase would not stand up to someone guessing at a copy of the file. */
export function weaknessOf(typed: string): string | undefined {
  const passphrase = typed.trim();
  if (characterCount(passphrase) < SHORTEST) return `Use at least ${SHORTEST} characters`;
  if (new Set(passphrase).size < FEWEST_DIFFERENT || /^[\d\s]+$/.test(passphrase)) {
    return 'That would be quick to guess. Try a few unrelated words';
  }
  return undefined;
}
