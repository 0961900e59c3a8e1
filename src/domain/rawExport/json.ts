import { type DiaryContents, ENTRY_KINDS, RECORD_KINDS } from '../records';
import type { Now } from '../time/wallClock';
import { instant, type Piece } from './csv';

const KINDS = [...RECORD_KINDS, ...ENTRY_KINDS];
const RECORDS_PER_PIECE = 2000;

/** Every stored record exactly as it is, one to a line. */
export function* jsonPieces(contents: DiaryContents, now: Now): Generator<Piece> {
  const head = {
    app: 'Mental Care Diary',
    exportedAt: instant(now.at),
    settings: contents.settings,
  };
  yield { text: JSON.stringify(head).slice(0, -1), done: 0 };

  const total = KINDS.reduce((sum, kind) => sum + contents[kind].length, 1);
  let written = 0;
  for (const kind of KINDS) {
    yield { text: `,\n"${kind}":[`, done: written / total };
    for (let start = 0; start < contents[kind].length; start += RECORDS_PER_PIECE) {
      const lines = contents[kind]
        .slice(start, start + RECORDS_PER_PIECE)
        .map((record) => `\n${JSON.stringify(record)}`);
      written += lines.length;
      yield { text: (start > 0 ? ',' : '') + lines.join(','), done: written / total };
    }
    yield { text: ']', done: written / total };
  }
  yield { text: '}\n', done: 1 };
}
