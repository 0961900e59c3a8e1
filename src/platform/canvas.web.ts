import type { Size } from '@/domain/prescriptions/photo';

/** White, or the clear parts of a screenshot would turn as black as its print. */
export function whiteCanvas({ width, height }: Size) {
  const context = new OffscreenCanvas(width, height).getContext('2d');
  if (!context) throw new Error('The browser gave no canvas');
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  context.imageSmoothingQuality = 'high';
  return context;
}
