import { descending } from '@/domain/order';
import type { Course } from '@/domain/summary/courses';
import { listed } from '@/domain/text/words';
import type { Visit } from '@/domain/visits/schema';
import { hasPassed } from '@/domain/visits/visits';
import { describeTimeline } from '../graph/description';
import type { Timeline } from '../graph/frame';
import { layOutGraph } from '../graph/layout';
import type { GraphLook } from '../graph/look';
import type { Painter } from '../graph/painter';
import { Html, html } from '../html';
import { PAGE_FONT } from '../page';
import { lineCount, textWidth } from '../textSize';
import { type Context, dateText, type Density, TITLE_HEIGHT, titleLine } from './context';

const INK: GraphLook['colors'] = {
  text: '#111',
  muted: '#444',
  accent: '#111',
  onAccent: '#fff',
  accentSoft: '#e6e6e6',
  divider: '#d9d9d9',
  outline: '#999',
  surface: '#fff',
  sunken: '#efefef',
};

/** Where there is no room for every lane, those that tell most: changes, then as-needed doses. */
function mostTelling(courses: readonly Course[], most: number) {
  const weight = ({ changes, unscheduled }: Course) =>
    changes.length > 0 ? 2 : Math.sign(unscheduled.length);
  const chosen = [...courses].sort(descending(weight)).slice(0, most);
  return courses.filter((course) => chosen.includes(course));
}

function timelineOf(context: Context, { mostLanes, graphsRatings }: Density): Timeline {
  const { days, checkIns, courses, visits, visit, previous, now } = context.summary;
  const flag = (name: string, each: Visit | undefined) =>
    each && !each.cancelled
      ? [
          {
            day: each.day,
            label: `${name}, ${dateText(context, each.day)}`,
            ahead: !hasPassed(each, now),
          },
        ]
      : [];
  const others = visits.filter(({ id }) => id !== visit?.id && id !== previous?.id);
  return {
    range: days,
    checkIns,
    courses: mostTelling(courses, mostLanes),
    visits: [
      ...flag('This visit', visit),
      ...flag('Last visit', previous),
      ...others.flatMap((each) => flag('Visit', each)),
    ],
    rows: graphsRatings ? ['sleep', 'ratings', 'sideEffects'] : ['sleep', 'sideEffects'],
  };
}

/** Laid out at once and drawn only on request, since page 1 tries several sizes. */
export function printedGraph(context: Context, density: Density, scoreHeight: number) {
  const { summary, formats, width } = context;
  const timeline = timelineOf(context, density);
  const { checkIns, courses, visits } = timeline;
  if (checkIns.entries.length + courses.length === 0) return null;

  const look: GraphLook = {
    medium: 'paper',
    fontFamily: PAGE_FONT,
    fontSize: density.fontSize - 1,
    scoreHeight,
    barHeight: density.barHeight,
    colors: INK,
    swatch: () => ({ fill: INK.text, text: INK.surface }),
  };
  const graph = layOutGraph(timeline, width, look, formats);
  const subjects = Object.entries({ mood: checkIns.entries, medications: courses, visits });
  const title = listed(subjects.flatMap(([name, { length }]) => (length > 0 ? name : []))).replace(
    /^m/,
    'M',
  );
  const isPartial = courses.length < summary.courses.length;
  const key = [...(isPartial ? ['All medications: next graph'] : []), ...graph.key].join(' · ');

  return {
    letters: graph.sideEffectLetters,
    height:
      TITLE_HEIGHT +
      15 * (lineCount(key, 10.5, width - textWidth(title, 13) - 16) - 1) +
      graph.height,
    draw: (paint: Painter) =>
      html`<figure>
        ${titleLine(title, key)}
        <div role="img" aria-label="${describeTimeline(timeline, formats)}">
          ${new Html(paint(graph))}
        </div>
      </figure>`,
  };
}
