import type { Page } from '@playwright/test';
import { button } from './controls';

/**
 * Presses Share PDF, and opens the page that the app hands to the print dialog. Headless Chromium
 * has no such dialog, so the test prints that page itself.
 */
export async function openPrinted(page: Page): Promise<Page> {
  const handedOver = await page.evaluateHandle(() => ({
    html: new Promise<string>((resolve) => {
      document.addEventListener(
        'load',
        ({ target }) => {
          if (target instanceof HTMLIFrameElement && target.contentWindow)
            target.contentWindow.print = () => resolve(target.srcdoc);
        },
        { capture: true },
      );
    }),
  }));
  await button(page, 'Share PDF').click();
  const body = await handedOver.evaluate(({ html }) => html);

  const printed = await page.context().newPage();
  await printed.route('**/printed', (route) => route.fulfill({ contentType: 'text/html', body }));
  await printed.emulateMedia({ media: 'print' });
  await printed.goto('./printed');
  await printed.evaluate(() => document.fonts.ready);
  return printed;
}

/** Prints to a real PDF, and reads back each page's text on one line, and its size in points. */
export async function readPdf(printed: Page) {
  const { extractText, getDocumentProxy } = await import('unpdf');
  const bytes = await printed.pdf({ preferCSSPageSize: true });
  // The reader takes over the bytes that it is given, and refuses a Node buffer.
  const pdf = await getDocumentProxy(new Uint8Array(bytes));
  const pages = (await extractText(pdf)).text.map((text) => text.replace(/\s+/g, ' '));
  const size = (await pdf.getPage(1)).view.slice(2).map(Math.round);
  return { bytes, pages, size, text: pages.join(' ') };
}

/** Text that leaves the sheet, its table cell or the graph, or that runs into other text. */
export const printFaults = (printed: Page) =>
  printed.evaluate(() => {
    const faults: string[] = [];
    const words: { word: string; box: DOMRect; node: Node }[] = [];
    const texts = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
    while (texts.nextNode()) {
      const node = texts.currentNode;
      const frame = node.parentElement?.closest('td, th, svg, .sheet')?.getBoundingClientRect();
      for (const { 0: word, index } of (node.textContent ?? '').matchAll(/\S+/g)) {
        const range = document.createRange();
        range.setStart(node, index);
        range.setEnd(node, index + word.length);
        for (const box of range.getClientRects()) {
          if (!frame || box.left < frame.left - 1 || box.right > frame.right + 1)
            faults.push(`"${word}" is cut off`);
          words.push({ word, box, node });
        }
      }
    }
    words.sort((a, b) => a.box.top - b.box.top);
    words.forEach(({ word, box, node }, index) => {
      // A line's box is taller than its letters, so only the middle counts.
      const lowest = box.bottom - box.height / 3;
      for (let next = index + 1; ; next++) {
        const other = words[next];
        if (!other || other.box.top >= lowest) break;
        const shared = Math.min(box.right, other.box.right) - Math.max(box.left, other.box.left);
        if (other.node !== node && shared > 1) faults.push(`"${word}" overlaps "${other.word}"`);
      }
    });
    return faults;
  });
