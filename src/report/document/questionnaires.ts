import {
  ANSWER_NAMES,
  CREDIT,
  DIFFICULTY_NAMES,
  DIFFICULTY_QUESTION,
  INSTRUMENTS,
  QUESTIONNAIRE_KINDS,
  type QuestionnaireKind,
} from '@/domain/questionnaires/instruments';
import { inBatches } from '@/domain/lists';
import type { Result } from '@/domain/summary/results';
import { NO_FIGURE } from '@/domain/summary/words';
import { html } from '../html';
import { type Context, dateText, table } from './context';

const DATES_PER_TABLE = 5;

function totalCell({ score }: Result) {
  if (!score) return 'Too few answers';
  const { total, max, band, unanswered } = score;
  return html`<p><b>${total}</b> of ${max}</p>
    <p class="note">${band}${unanswered > 0 && `, ${unanswered} unanswered`}</p>`;
}

function resultTable(context: Context, kind: QuestionnaireKind, results: readonly Result[]) {
  const { name, prompt, items, asksDifficulty } = INSTRUMENTS[kind];
  const replies = results.flatMap((result) => result.replies ?? []);
  const hasAnswers = replies.length > 0;
  const itemRows = items.map((item, index) => [
    `${index + 1}. ${item}`,
    ...replies.map(({ answers }) => answers[index] ?? NO_FIGURE),
  ]);
  const difficultyRow = [
    DIFFICULTY_QUESTION,
    ...replies.map(({ difficulty }) =>
      difficulty === null ? NO_FIGURE : DIFFICULTY_NAMES[difficulty],
    ),
  ];
  const rows = [
    ...(hasAnswers ? itemRows : []),
    [html`<b class="total">Score</b>`, ...results.map(totalCell)],
    ...(hasAnswers && asksDifficulty ? [difficultyRow] : []),
  ];
  const dates = results.map(({ day }) => [dateText(context, day), 78, 'count'] as const);
  const scale = ANSWER_NAMES.map((answer, value) => `${value} ${answer}`).join(' · ');
  return html`<figure>
    <h3>${name}</h3>
    ${table([[hasAnswers ? prompt : 'Filled in on'], ...dates], rows)}
    ${hasAnswers && html`<p class="note">${scale}</p>`}
  </figure>`;
}

export function questionnairesSection(context: Context) {
  const tables = QUESTIONNAIRE_KINDS.flatMap((kind) => {
    const results = context.summary.results.filter((result) => result.kind === kind);
    return inBatches(results, DATES_PER_TABLE).map((batch) => resultTable(context, kind, batch));
  });
  return (
    tables.length > 0 &&
    html`<h2>Questionnaires</h2>
      ${tables}
      <p class="note">${CREDIT}</p>`
  );
}
