import { linesOf } from '@/domain/text/words';
import { cancellable } from '@/platform/cancellable';
import type { TextReader } from '@/ports/textReader';

export function fakeTextReader() {
  let next: string | Promise<string> = '';

  const port: TextReader = {
    sendsUsageMetrics: true,
    async recognize(_imageUri, { signal } = {}) {
      const text = await cancellable(Promise.resolve(next), signal);
      return {
        text,
        blocks: linesOf(text).map((line) => ({ text: line, lines: [{ text: line }] })),
      };
    },
  };

  return {
    ...port,
    /** The text of every photo from now on. A promise keeps the reading going until it settles. */
    willRead(text: typeof next) {
      next = text;
    },
  };
}
