import { inBatches } from '@/domain/summary/groupBy';
import type { Painter } from '../graph/painter';
import { html } from '../html';
import type { Context, Density } from './context';
import { figures } from './figures';
import { footer, header, notices } from './heading';
import { medicationTable } from './medicationTable';
import { printedGraph } from './printedGraph';
import { symptomTables } from './symptomTables';
import { toRaise } from './toRaise';

const ROOMY: Density = {
  fontSize: 12,
  lineHeight: 17,
  cellPadding: 3.5,
  gap: 14,
  barHeight: 17,
  leastScoreHeight: 16,
  graphsRatings: true,
  mostLanes: Infinity,
  mostLinesToRaise: 14,
  mostChanges: 3,
  mostSideEffects: 8,
};

const COMPACT: Density = {
  ...ROOMY,
  fontSize: 11,
  lineHeight: 14,
  cellPadding: 1,
  gap: 9,
  barHeight: 13,
  leastScoreHeight: 10,
  graphsRatings: false,
  mostLinesToRaise: 8,
  mostChanges: 2,
  mostSideEffects: 5,
};

const TIGHTEST: Density = {
  ...COMPACT,
  leastScoreHeight: 9,
  mostLanes: 0,
  mostLinesToRaise: 4,
  mostChanges: 1,
  mostSideEffects: 3,
};

/** Tried in turn until the summary fits one page. Each gives up something that a later page holds. */
const DENSITIES: Density[] = [
  ROOMY,
  { ...ROOMY, graphsRatings: false, leastScoreHeight: 15 },
  { ...ROOMY, graphsRatings: false, leastScoreHeight: 13, cellPadding: 2, gap: 11 },
  COMPACT,
  { ...TIGHTEST, mostLanes: Infinity, mostLinesToRaise: 6, mostSideEffects: 4 },
  { ...TIGHTEST, mostLanes: 6, mostLinesToRaise: 6, mostSideEffects: 4 },
  { ...TIGHTEST, mostLanes: 3, mostLinesToRaise: 5 },
];

const TALLEST_SCORE = 20;
/** Heights are estimates, since the typeface differs from phone to phone. */
const SAFETY_MARGIN = 10;
/** As many as fit on a page of their own under the mood line. */
const LANES_PER_GRAPH = 14;

function plan(context: Context, density: Density) {
  const graph = printedGraph(context, density, density.leastScoreHeight);
  const above = [header, toRaise, figures].map((block) => block(context, density));
  const below = [
    medicationTable(context, density),
    symptomTables(context, density, graph?.letters),
    notices(context, density),
    footer(context),
  ];
  const used = [...above, graph, ...below].reduce(
    (sum, block) => (block?.height ? sum + block.height + density.gap : sum),
    SAFETY_MARGIN - density.gap,
  );
  return { density, above, below, spare: context.height - used };
}

function bestPlan(context: Context) {
  for (const density of DENSITIES) {
    const candidate = plan(context, density);
    if (candidate.spare >= 0) return candidate;
  }
  // If even this is too long, the table runs on to the next page between two rows.
  return plan(context, TIGHTEST);
}

function fullGraphs(context: Context, paint: Painter) {
  return inBatches(context.summary.courses, LANES_PER_GRAPH).map((courses) => {
    const summary = { ...context.summary, courses };
    return printedGraph({ ...context, summary }, COMPACT, 14)?.draw(paint);
  });
}

/** The summary, set as loosely as one page allows. The mood line takes the height that is left. */
export function firstPage(context: Context, paint: Painter) {
  const { density, above, below, spare } = bestPlan(context);
  const scoreHeight = Math.min(TALLEST_SCORE, density.leastScoreHeight + Math.max(0, spare) / 10);
  const graph = printedGraph(context, density, scoreHeight)?.draw(paint);
  const contents = (blocks: typeof above) => blocks.map(({ content }) => content);
  return {
    density,
    content: html`<div class="summary">${contents(above)}${graph}${contents(below)}</div>`,
    overflow: [
      context.summary.courses.length > density.mostLanes && fullGraphs(context, paint),
      [...above, ...below].map(({ overflow }) => overflow),
    ],
  };
}
