import { addDays, lastDays } from '@/domain/time/days';
import type { Timeline } from '@/report/graph/frame';
import { layOutGraph } from '@/report/graph/layout';
import type { GraphLook } from '@/report/graph/look';
import { toSvg } from '@/report/graph/svg';
import { british } from '../../support/prescribe';
import {
  checkInOn,
  crowdedDiary,
  diaryOf,
  medicationOf,
  TODAY,
  versionFrom,
} from '../../support/sampleDiaries';
import { summaryOf } from '../../support/summaries';

const [LINE, DOT] = ['#0000aa', '#00aa00'];

function draw(
  medium: GraphLook['medium'],
  summary: ReturnType<typeof summaryOf>,
  visits: Timeline['visits'] = [],
) {
  const look = {
    ...{ medium, fontFamily: 'Inter', fontSize: 11, scoreHeight: 17, barHeight: 20 },
    colors: new Proxy({}, { get: (_, name) => (name === 'accent' ? LINE : '#111111') }),
    swatch: () => ({ fill: DOT, text: '#ffffff' }),
  } as GraphLook;
  const graph = layOutGraph({ ...summary, visits, rows: [] }, 326, look, british);
  const paths = toSvg(graph).match(/<path[^>]*>/g) ?? [];
  return {
    graph,
    dots: paths.filter((path) => path.includes(`fill="${DOT}"`) && path.includes('stroke=')),
    line: paths.find((path) => path.includes(`stroke="${LINE}" stroke-width="1.7"`)),
  };
}

it.each(['screen', 'paper'] as const)(
  'leaves missing days as a gap on %s, and shows a lone day',
  (medium) => {
    const checkIns = [
      checkInOn('2027-02-01', 6),
      checkInOn('2027-02-02', 8),
      checkInOn('2027-02-07', 7),
    ];
    const range = { from: '2027-02-01', to: '2027-02-07' };
    const summary = summaryOf(diaryOf({ checkIns }), { range });
    const { graph, dots, line } = draw(medium, summary);

    expect(graph.points.map(({ mood }) => mood?.mean ?? '-').join('')).toBe('68----7');
    expect(dots).toHaveLength(3);
    expect(/ d="([^"]*)"/.exec(line ?? '')?.[1].replace(/[^A-Z]/g, '')).toBe('MLM');
    expect(summary.figures.mood).toMatchObject({ mean: 7, count: 3 });
  },
);

it.each([
  [90, 'day'],
  [365, 'week'],
  [3650, 'month'],
])('draws %i days by the %s, with every check-in counted once', (days, unit) => {
  const diary = crowdedDiary(days, 0);
  const { graph } = draw('screen', summaryOf(diary));
  expect(graph.axis.unit).toBe(unit);
  expect(graph.points.flatMap(({ entries }) => entries)).toHaveLength(diary.checkIns.length);
});

it('keeps markup and replacement patterns in a medication name as text', () => {
  const medications = [medicationOf('<a> $& "b"', versionFrom('2027-03-01', '50 mg'))];
  const { graph } = draw('screen', summaryOf(diaryOf({ medications })));

  expect(toSvg(graph)).toContain('>&lt;a&gt; $&amp; &quot;b&quot; 50 mg</text>');
});

it.each([
  [20, '◆ visit'],
  [120, 'Ticks along the top: visits'],
])('labels the markers of %i visits as "%s"', (visitCount, expectedLegend) => {
  const visits = Array.from({ length: visitCount }, (_, index) => ({
    day: addDays(TODAY, -30 * index),
    label: 'Visit',
    ahead: false,
  }));
  const summary = summaryOf(diaryOf({}), { range: lastDays(3650, TODAY) });

  expect(draw('screen', summary, visits).graph.key).toEqual([expectedLegend]);
});
