import { PAGE_MARGINS, type Paper, previewWidth, printableArea } from '@/domain/paper';
import { type Content, Html, html } from './html';

export const PAGE_FONT = 'Inter, -apple-system, Roboto, Segoe UI, Arial, sans-serif';

/** No script runs and nothing is fetched, whatever a page holds. */
const POLICY = "default-src 'none'; style-src 'unsafe-inline'; img-src data:; font-src 'self'";

function baseStyles(paper: Paper): string {
  const { top, right, bottom, left } = PAGE_MARGINS;
  const margins = `${top}pt ${right}pt ${bottom}pt ${left}pt`;
  const { width, height } = printableArea(paper);
  const marginNote = `font: 10px ${PAGE_FONT}; color: #444; vertical-align: top; padding-top: 8px;`;
  // A sheet has a fixed width because iOS prints pixels larger, then shrinks what does not fit.
  return `
@page {
  size: ${paper};
  @bottom-right { content: 'Page ' counter(page) ' of ' counter(pages); ${marginNote} }
}
/* iOS is given its margins by the print call. */
@supports not (-webkit-touch-callout: none) { @page { margin: ${margins}; } }
* { margin: 0; padding: 0; }
html { -webkit-text-size-adjust: none; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
body { font: 12px/17px ${PAGE_FONT}; color: #111; overflow-wrap: anywhere; text-rendering: geometricPrecision; }
h1 { font-size: 25px; line-height: 32px; letter-spacing: -0.6px; }
h2 { font-size: 17px; line-height: 24px; margin: 22px 0 6px; }
h3 { font-size: 13px; line-height: 18px; }
h1, h2, h3 { break-after: avoid; break-inside: avoid; }
p, li { orphans: 2; widows: 2; }
tr, img, svg, figure { break-inside: avoid; }
.typed { white-space: pre-wrap; min-height: 8px; }
.sheet { width: ${width}px; }
.sheet + .sheet { break-before: page; }
@media screen {
  html { background: #d9d7d0; }
  body { min-width: ${previewWidth(paper)}px; }
  .sheet { min-height: ${height}px; margin: 12px auto; padding: ${margins}; background: #fff; }
}`;
}

interface Page {
  /** Stored in the PDF's properties, so it holds none of the person's text. */
  title: string;
  paper: Paper;
  /** Each starts on a new page, and runs on over as many as it needs. */
  sheets: readonly Content[];
  styles?: string;
}

/** A whole document, the same for the preview and for printing. */
export function pageOf({ title, paper, sheets, styles = '' }: Page): string {
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta http-equiv="Content-Security-Policy" content="${POLICY}" />
        <meta name="viewport" content="width=${previewWidth(paper)}" />
        <meta name="color-scheme" content="only light" />
        <meta name="format-detection" content="telephone=no" />
        <title>${title}</title>
        ${new Html(`<style>${baseStyles(paper)}${styles}</style>`)}
      </head>
      <body>
        ${sheets.map((sheet) => html`<div class="sheet">${sheet}</div>`)}
      </body>
    </html>`.source;
}
