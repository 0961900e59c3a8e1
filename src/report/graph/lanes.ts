import { doseSize } from '@/domain/medications/changes';
import { doseText } from '@/domain/medications/words';
import type { Course } from '@/domain/summary/courses';
import { counted } from '@/domain/text/words';
import { addDays, type Day } from '@/domain/time/days';
import { directionClosed } from '../html';
import { fitText, textWidth } from '../textSize';
import { lapses, unscheduledDoses } from './doseMarks';
import type { Frame } from './frame';
import { type Band, box, label, line, type Mark, painted, stacked } from './marks';

const PADDING = 6;
const CAPTION_HEIGHT = 15;

const dateText = ({ axis, formats }: Frame, day: Day) => formats.date(day, axis.range.to);

const firstToFit = (texts: readonly string[], size: number, width: number) =>
  texts.find((text) => textWidth(text, size) <= width - 1.5 * PADDING);

function segmentsOf(frame: Frame, { steps, changes }: Course) {
  const { axis, formats } = frame;
  const sizes = steps.map(({ version }) => doseSize(version));
  const isOneMeasure = new Set(sizes.map(({ measure }) => measure)).size === 1;
  const highest = Math.max(...sizes.map(({ value }) => value));
  return steps.map(({ from, to, version }, index) => {
    const next = steps[index + 1];
    const left = axis.startOf(from);
    const limit = next ? axis.startOf(next.from) : frame.width;
    const right = Math.max(left + 1, Math.min(axis.endOf(to), limit));
    const dose = doseText(version, formats);
    const ending = changes.find(
      ({ kind, day }) =>
        (kind === 'stopped' || kind === 'paused') && (day === to || day === addDays(to, 1)),
    );
    return {
      left,
      right,
      limit,
      dose,
      shareOfHighest: isOneMeasure && highest > 0 ? doseSize(version).value / highest : 1,
      wordings:
        from > axis.range.from ? [`${dose} from ${dateText(frame, from)}`.trim(), dose] : [dose],
      endings: ending ? [`${ending.kind} ${dateText(frame, ending.day)}`, ending.kind] : [],
      isNewest: index > 0 && !next,
    };
  });
}

function caption({ axis, look, width }: Frame, text: string) {
  const lettering = { fill: look.colors.muted, size: look.fontSize };
  const fitted = fitText(text, look.fontSize, width - axis.left);
  return (top: number): Band => ({
    height: CAPTION_HEIGHT,
    marks: [label(fitted, axis.left, top + 7, lettering)],
  });
}

/** "50 mg → 100 mg", with the middle of a long series left out. */
function series(doses: readonly string[]): string {
  const distinct = doses.filter((dose, index) => dose !== '' && dose !== doses[index - 1]);
  return (distinct.length > 3 ? [distinct[0], '…', distinct.at(-1)] : distinct).join(' → ');
}

/** A caption that gives up the earlier doses, and then part of the name, before the latest dose. */
function namedCaption(frame: Frame, { name }: Course, wordings: readonly string[]) {
  const { axis, look, width } = frame;
  const room = width - axis.left;
  const shortest = wordings.at(-1) ?? '';
  const nameRoom = Math.max(room / 3, room - textWidth(` ${shortest}`, look.fontSize));
  const prefix =
    look.medium === 'screen' ? directionClosed(fitText(name, look.fontSize, nameRoom)) : '';
  const texts = wordings.map((wording) => `${prefix} ${wording}`);
  return caption(frame, firstToFit(texts, look.fontSize, room) ?? `${prefix} ${shortest}`);
}

function marginName({ axis, look }: Frame, { name }: Course, y: number): Mark[] {
  if (look.medium === 'screen') return [];
  const lettering = { fill: look.colors.text, size: look.fontSize, bold: true };
  return [label(fitText(name, look.fontSize, axis.left - PADDING), 0, y, lettering)];
}

/** A bar for each dose. The words go inside the bars if they fit, and on a line above if not. */
function scheduledParts(frame: Frame, course: Course) {
  const { colors, fontSize: size, barHeight, medium } = frame.look;
  const segments = segmentsOf(frame, course).map((segment, index, all) => {
    const wordings = medium === 'screen' ? [segment.dose] : segment.wordings;
    const isNamed = medium === 'screen' && index === all.length - 1;
    const wanted = isNamed ? [`${directionClosed(course.name)} ${segment.dose}`] : wordings;
    const within = (texts: string[]) => firstToFit(texts, size, segment.right - segment.left);
    const inside = within(wanted);
    const mayLead = inside === undefined && index === 0;
    const before = mayLead ? firstToFit(wanted, size, segment.left - frame.axis.left) : undefined;
    const isTold = (inside ?? before) !== undefined;
    return { ...segment, before, isTold, inside: isTold ? inside : within(wordings) };
  });

  // Bars too narrow for words show their doses by their heights.
  const hasWords = segments.some(({ inside }) => inside);

  const bars = (top: number): Band => {
    const y = top + barHeight / 2;
    const quiet = { fill: colors.muted, size };
    const marks = segments.flatMap((segment) => {
      const { left, right, limit, inside, before, endings, isNewest } = segment;
      const height = barHeight * (hasWords ? 1 : Math.max(0.15, segment.shareOfHighest));
      const barTop = top + barHeight - height;
      const fill = isNewest ? colors.accent : colors.accentSoft;
      const outline =
        medium === 'paper'
          ? painted([box(left, barTop, right - left, height, 3)], {
              fill,
              stroke: colors.text,
              lineWidth: 0.7,
            })
          : painted([box(left, barTop, Math.max(1, right - left - 1), height, hasWords ? 6 : 2)], {
              fill,
            });
      const ending = firstToFit(endings, size, limit - right);
      const ink = isNewest ? colors.onAccent : colors.accent;
      return [
        ...outline,
        ...(before ? [label(before, left - PADDING, y, { ...quiet, align: 'right' })] : []),
        ...(inside ? [label(inside, left + PADDING, y, { fill: ink, size, bold: isNewest })] : []),
        ...(ending ? [label(ending, right + PADDING, y, quiet)] : []),
      ];
    });
    return { height: barHeight, marks: [...marginName(frame, course, y), ...marks] };
  };

  const last = segments.at(-1);
  if (last?.isTold) return [bars];
  const wordings = last
    ? [series(segments.map(({ dose }) => dose)), last.dose]
    : [course.latest.state];
  return [namedCaption(frame, course, wordings), bars];
}

function asNeededParts(frame: Frame, course: Course) {
  const segments = segmentsOf(frame, course);
  const track = (top: number): Band => {
    const doses = unscheduledDoses(frame, course, top);
    const bottom = top + Math.max(11, doses.height);
    const lines = segments.map(({ left, right }) => line([left, bottom], [right - 1, bottom]));
    return {
      height: bottom - top + 2,
      key: doses.key,
      marks: [
        ...marginName(frame, course, bottom - 4),
        ...painted(lines, { stroke: frame.look.colors.outline, lineWidth: 0.6 }),
        ...doses.marks,
      ],
    };
  };
  if (frame.look.medium === 'paper') return [track];
  const doses = segments.map(({ dose }) => dose);
  const total = counted(course.unscheduled.length, 'dose');
  const wordings = [series(doses), doses.at(-1)].map((dose) =>
    dose ? `${dose}: ${total}` : total,
  );
  return [namedCaption(frame, course, wordings), track];
}

/** One medication on the time axis. */
export function lane(frame: Frame, course: Course, top: number): Band {
  const gap = () => ({ height: frame.look.barHeight / 5, marks: [] });
  return stacked(
    top,
    course.isAsNeeded
      ? [gap, ...asNeededParts(frame, course)]
      : [
          gap,
          ...scheduledParts(frame, course),
          (below) => lapses(frame, course, below),
          (below) => unscheduledDoses(frame, course, below),
        ],
  );
}
