import { doseSize } from '@/domain/medications/changes';
import { textWidth } from '../textSize';
import type { Frame, Timeline } from './frame';
import { box, diamond, label, type Lettering, line, type Mark, painted } from './marks';

export const EVENTS_HEIGHT = 18;
const Y = 8;
/** With less room than this for each, lines through the graph would hide the mood. */
const ROOM_FOR_A_LINE = 36;
/** Below this spacing in pixels, diamonds would overlap, so visits are drawn as ticks. */
const MIN_DIAMOND_SPACING = 5;

/** Labels along one line. Each goes right of its point, or left, or is left out. */
function labelLine(width: number, reserved: [left: number, right: number][]) {
  const taken = [...reserved];
  return (text: string, x: number, gap: number, lettering: Lettering): Mark[] => {
    const length = textWidth(text, lettering.size);
    const left = [x + gap, x - gap - length].find(
      (start) =>
        start >= 0 &&
        start + length <= width &&
        taken.every(([from, to]) => start + length <= from || start >= to),
    );
    if (left === undefined) return [];
    taken.push([left - 8, left + length + 8]);
    return left > x
      ? [label(text, left, Y, lettering)]
      : [label(text, x - gap, Y, { ...lettering, align: 'right' })];
  };
}

export function doseEvents({ axis, look }: Frame, { courses }: Timeline) {
  const events = courses.flatMap(({ name, changes }) =>
    changes.flatMap(({ kind, day, version, before }) => {
      if (kind !== 'dose' || !before) return [];
      const [old, now] = [doseSize(before), doseSize(version)];
      const compares =
        old.measure === now.measure &&
        old.value !== now.value &&
        before.schedule.type === version.schedule.type;
      const direction = now.value > old.value ? 'raised' : 'lowered';
      return { x: axis.startOf(day), text: `${name} ${compares ? direction : 'changed'}` };
    }),
  );
  const hasRoom = events.length * 3 * ROOM_FOR_A_LINE <= axis.right - axis.left;
  return look.medium === 'paper' && hasRoom ? events : [];
}

/** Visits and dose changes: named along the top, with lines down to the given heights. */
export function events(frame: Frame, timeline: Timeline, ends: { plot: number; rows: number }) {
  const { axis, look, width } = frame;
  const { colors, fontSize: size } = look;
  const visits = timeline.visits.map((visit) => ({ ...visit, x: axis.middleOf(visit.day) }));
  const room = (axis.right - axis.left) / visits.length;
  const radius = Math.max(2, Math.min(6, room / 2.5));
  const usesTicks = room < MIN_DIAMOND_SPACING;
  const drawMarker = (x: number) =>
    usesTicks ? box(x - room / 8, Y - 3, room / 4, 6) : diamond(x, Y, radius - 0.5);
  const changes = doseEvents(frame, timeline);

  const place = labelLine(width, [
    ...visits.map(({ x }): [number, number] => [x - radius - 1, x + radius + 1]),
    ...changes.map(({ x }): [number, number] => [x - 2, x + 2]),
  ]);
  const named = room < ROOM_FOR_A_LINE ? [] : visits;
  const names = named.flatMap((visit) =>
    place(visit.label, visit.x, radius + 4, { fill: colors.accent, size, bold: true }),
  );

  const visitMarks = (ahead: boolean) => {
    const stroke = colors.accent;
    const fill = ahead ? colors.surface : stroke;
    const stems = named.filter((visit) => visit.ahead === ahead);
    const heads = visits.filter((visit) => visit.ahead === ahead);
    return [
      ...painted(
        stems.map(({ x }) => line([x, Y], [x, ends.plot])),
        { stroke, lineWidth: 1, lineDash: ahead ? [3, 3] : undefined },
      ),
      ...painted(
        heads.map(({ x }) => drawMarker(x)),
        { fill, stroke, lineWidth: radius / 5 },
      ),
    ];
  };

  return {
    marks: [
      ...painted(
        changes.map(({ x }) => line([x, 2], [x, ends.rows])),
        { stroke: colors.muted, lineWidth: 1, lineDash: [1, 2.5] },
      ),
      ...visitMarks(false),
      ...visitMarks(true),
      ...names,
      ...changes.flatMap(({ x, text }) => place(text, x, 5, { fill: colors.text, size })),
    ],
    key:
      names.length < visits.length ? [usesTicks ? 'Ticks along the top: visits' : '◆ visit'] : [],
  };
}
