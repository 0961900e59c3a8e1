import { inBatches } from '@/domain/lists';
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
  leastScoreHeight: 15,
  graphsRatings: false,
  mostLanes: Infinity,
  mostLinesToRaise: 8,
  mostChanges: 2,
  mostSideEffects: 5,
};

const COMPACT: Density = {
  ...ROOMY,
  fontSize: 11,
  lineHeight: 14,
  cellPadding: 1,
  gap: 9,
  barHeight: 13,
  leastScoreHeight: 9,
};

/** Tried in turn until the summary fits one page. */
const DENSITIES = [ROOMY, { ...ROOMY, leastScoreHeight: 13, cellPadding: 2, gap: 11 }, COMPACT];

/** Every medication keeps its row. If even this is too long, the page breaks between two rows. */
const TIGHTEST: Density = {
  ...COMPACT,
  mostLanes: 0,
  mostLinesToRaise: 4,
  mostChanges: 1,
  mostSideEffects: 3,
};

/** What to spend spare room on, the most useful first. What is not shown here follows page 1. */
const ADDITIONS: Partial<Density>[] = [
  { mostLanes: 2 },
  { mostLinesToRaise: 6 },
  { mostSideEffects: 5 },
  { mostLanes: 4 },
  { leastScoreHeight: 12 },
  { mostChanges: 2 },
  { mostLanes: 6 },
  { mostLanes: Infinity },
  { leastScoreHeight: 15 },
  { mostLinesToRaise: 12 },
  { mostSideEffects: 8 },
  { mostLinesToRaise: 18 },
  { mostChanges: 4 },
  { graphsRatings: true },
];

const TALLEST_SCORE = 20;
/** Heights are estimates, since the typeface differs from phone to phone. */
const SAFETY_MARGIN = 10;
/** As many as fit on a page of their own under the mood line. */
const LANES_PER_GRAPH = 14;

function plan(
  context: Context,
  density: Density,
  graph = printedGraph(context, density, density.leastScoreHeight),
) {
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
  return { density, graph, above, below, spare: context.height - used };
}

async function loosestPlan(context: Context) {
  for (const density of DENSITIES) {
    const candidate = plan(context, density);
    if (candidate.spare >= 0) return candidate;
    await context.pause();
  }
  return plan(context, TIGHTEST);
}

async function bestPlan(context: Context) {
  let best = await loosestPlan(context);
  for (const addition of ADDITIONS) {
    const { density, graph } = best;
    const isMore = Object.entries(addition).some(
      ([name, value]) => value > density[name as keyof Density],
    );
    if (!isMore) continue;
    await context.pause();
    const keepsGraph = !(addition.mostLanes ?? addition.leastScoreHeight ?? addition.graphsRatings);
    const candidate = plan(context, { ...density, ...addition }, keepsGraph ? graph : undefined);
    if (candidate.spare >= 0) best = candidate;
  }
  return best;
}

function fullGraphs(context: Context, paint: Painter) {
  return inBatches(context.summary.courses, LANES_PER_GRAPH).map((courses) => {
    const summary = { ...context.summary, courses };
    return printedGraph({ ...context, summary }, COMPACT, 14)?.draw(paint);
  });
}

/** The summary, set as loosely as one page allows. The mood line takes the height that is left. */
export async function firstPage(context: Context, paint: Painter) {
  const { density, above, below, spare } = await bestPlan(context);
  await context.pause();
  const scoreHeight = Math.min(TALLEST_SCORE, density.leastScoreHeight + Math.max(0, spare) / 10);
  const graphLayout = printedGraph(context, density, scoreHeight);
  await context.pause();
  const graph = graphLayout?.draw(paint);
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
