import { INSTRUMENTS } from '@/domain/questionnaires/instruments';
import type { Trend } from '@/domain/summary/results';
import { meanText, spanText } from '@/domain/summary/words';
import { counted } from '@/domain/text/words';
import { html } from '../html';
import { type Block, type Context, dateText, type Density, NO_BLOCK } from './context';

const tile = (name: string, figure: string | number, unit: string, lead: string, rest = '') =>
  html`<div>
    <p><b>${name}</b></p>
    <p><strong>${figure}</strong> <span class="quiet">${unit}</span></p>
    <p class="note"><b>${lead}</b></p>
    <p class="note">${rest}</p>
  </div>`;

function moodTiles({ summary, formats }: Context) {
  const { mood, sleep, weeks, logged, days, unreadable } = summary.figures;
  if (!mood) return [];
  const rangeOf = (spread: typeof mood) =>
    spread.min < spread.max ? `Range ${spanText(spread, formats)}` : '';
  const gaps = days - logged;
  const trend = weeks
    ? `First week ${meanText(weeks.first, formats)}, last ${meanText(weeks.last, formats)}`
    : '';
  const gapNote = gaps > 0 ? 'Not in the means' : '';
  return [
    tile('Mean mood', meanText(mood, formats), 'of 10', rangeOf(mood), trend),
    tile(
      'Days logged',
      logged,
      `of ${days}`,
      gaps > 0 ? `${counted(gaps, 'day')} not logged` : 'No gaps',
      unreadable > 0 ? `${unreadable} more unreadable` : gapNote,
    ),
    sleep &&
      tile(
        'Mean sleep',
        meanText(sleep, formats),
        'hours',
        rangeOf(sleep),
        `${counted(sleep.count, 'night')} logged`,
      ),
  ];
}

function trendTile(context: Context, { kind, latest, first }: Trend) {
  const scored = (lead: string, rest: string) =>
    tile(INSTRUMENTS[kind].name, latest.total, `of ${latest.max}`, lead, rest);
  const date = dateText(context, latest.day);
  if (!first) return scored(latest.band, date);

  const step = latest.total - first.total;
  const change = step === 0 ? 'No change' : `${step < 0 ? 'Down' : 'Up'} ${Math.abs(step)}`;
  // Two dates with their years are too wide for five tiles.
  const dates = context.plainYear ? `${dateText(context, first.day)} → ${date}` : `Latest ${date}`;
  return scored(`${change} from ${first.total}`, dates);
}

export function figures(context: Context, { lineHeight }: Density): Block {
  const tiles = [
    ...moodTiles(context),
    ...context.summary.trends.map((trend) => trendTile(context, trend)),
  ];
  if (tiles.length === 0) return NO_BLOCK;
  return { height: 2 * lineHeight + 45, content: html`<div class="figures">${tiles}</div>` };
}
