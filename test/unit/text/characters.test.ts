import { text } from '@/domain/fields';
import { characterCount } from '@/domain/text/characters';

it.each(['😔', '👍🏽', '🇬🇧', '👨‍👩‍👧‍👦', '❤️', '1️⃣', '🏴󠁧󠁢󠁳󠁣󠁴󠁿', 'e\u0301', '\n'])('counts %j as one', (one) => {
  expect(characterCount(one.repeat(3))).toBe(3);
  expect(text(280).safeParse(one.repeat(280)).success).toBe(true);
  expect(text(280).safeParse(one.repeat(281)).error?.issues[0]?.message).toBe(
    'Use at most 280 characters',
  );
});

it('does not let endless accents hide under one letter', () => {
  expect(text(280).safeParse(`e${'\u0301'.repeat(100_000)}`).success).toBe(false);
});
