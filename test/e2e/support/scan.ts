import type { Page } from '@playwright/test';
import { button } from './controls';

/** A label on a table, tilted and half in shadow. */
export async function drawLabel(page: Page, lines: string[]) {
  const uri = await page.evaluate((printed) => {
    const canvas = Object.assign(document.createElement('canvas'), { width: 1200, height: 700 });
    const pen = canvas.getContext('2d')!;
    pen.fillStyle = '#867563';
    pen.fillRect(0, 0, 1200, 700);
    pen.rotate(-0.04);
    pen.fillStyle = '#f6f2e8';
    pen.fillRect(80, 100, 1000, 560);
    pen.fillStyle = '#222';
    pen.font = '40px Inter';
    printed.forEach((line, row) => pen.fillText(line, 130, 180 + row * 80));
    pen.fillStyle = '#0005';
    pen.fillRect(640, 0, 700, 800);
    return canvas.toDataURL('image/jpeg', 0.7);
  }, lines);
  return Buffer.from(uri.slice(uri.indexOf(',') + 1), 'base64');
}

export async function choosePhoto(page: Page, buffer: Buffer) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Choose from library').click();
  await (await chooser).setFiles({ name: 'label.jpg', mimeType: 'image/jpeg', buffer });
}
