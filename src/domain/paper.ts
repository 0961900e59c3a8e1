/** Sizes in points. */
export const PAPERS = {
  A4: { width: 595, height: 842 },
  Letter: { width: 612, height: 792 },
};

export type Paper = keyof typeof PAPERS;

/** In points. The bottom margin holds the page number. */
export const PAGE_MARGINS = { top: 30, right: 33, bottom: 39, left: 33 };

const LETTER_REGIONS = 'BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' ');

export const paperFor = (region: string | null): Paper =>
  region !== null && LETTER_REGIONS.includes(region) ? 'Letter' : 'A4';

const toPixels = (points: number) => Math.floor((points * 96) / 72);

/** The space inside the margins, in CSS pixels. */
export function printableArea(paper: Paper) {
  const { top, right, bottom, left } = PAGE_MARGINS;
  const { width, height } = PAPERS[paper];
  return { width: toPixels(width - left - right), height: toPixels(height - top - bottom) };
}

/** A sheet with a little room on each side, in CSS pixels. */
export const previewWidth = (paper: Paper) => toPixels(PAPERS[paper].width) + 24;
