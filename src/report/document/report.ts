import { base64 } from '@scure/base';
import { paperFor, printableArea } from '@/domain/paper';
import type { Prescription } from '@/domain/prescriptions/schema';
import type { Summary } from '@/domain/summary/summary';
import { dotted } from '@/domain/text/words';
import type { Formats } from '@/domain/time/formats';
import type { Painter } from '../graph/painter';
import { type Content, type Html, html } from '../html';
import { pageOf } from '../page';
import { checkInsSection } from './checkIns';
import type { Context } from './context';
import { firstPage } from './firstPage';
import { titleOf } from './heading';
import { medicationsSection, triedSection } from './medications';
import { questionnairesSection } from './questionnaires';
import { reportStyles } from './styles';
import { visitsSection } from './visits';

const SECTIONS = [
  visitsSection,
  medicationsSection,
  triedSection,
  questionnairesSection,
  checkInsSection,
];

interface Photo {
  prescription: Prescription;
  /** Null when it no longer opens. */
  jpeg: Uint8Array | null;
}

/** Apart from the report, so that a screen can encode one photo at a time and stay responsive. */
export function photoFigure({ prescription: { day, issuedOn }, jpeg }: Photo, formats: Formats) {
  const caption = dotted(
    `Scanned ${formats.date(day)}`,
    issuedOn && `issued ${formats.date(issuedOn)}`,
  );
  const picture = jpeg
    ? html`<img alt="Prescription" src="data:image/jpeg;base64,${base64.encode(jpeg)}" />`
    : html`<p>This photo could not be read.</p>`;
  return html`<figure>
    <h3>${caption}</h3>
    ${picture}
  </figure>`;
}

/** The doctor's document: the one-page summary, then whichever sections have something to show. */
export async function reportOf(
  summary: Summary,
  photos: readonly Html[],
  formats: Formats,
  paint: Painter,
  pause: Context['pause'] = async () => undefined,
) {
  const { from, to } = summary.range;
  const paper = paperFor(formats.locale.region);
  const context: Context = {
    summary,
    formats,
    pause,
    ...printableArea(paper),
    plainYear: to.startsWith(from.slice(0, 4)) ? to : undefined,
  };
  const first = await firstPage(context, paint);
  const sections: Content[] = [];
  for (const section of SECTIONS) {
    await pause();
    sections.push(await section(context));
  }
  const details = html`${[
    first.overflow,
    sections,
    photos.length > 0 &&
      html`<h2>Prescription photos</h2>
        ${photos}`,
  ]}`;
  return {
    fileName: `Diary-${from}-to-${to}`,
    paper,
    html: pageOf({
      title: titleOf(context),
      paper,
      styles: reportStyles(first.density),
      sheets: details.source.trim() ? [first.content, details] : [first.content],
    }),
  };
}
