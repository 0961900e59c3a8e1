import type * as Phone from './afterPaint';

/** Lets the browser show that a tap has landed before the work that it asks for begins. */
export const afterPaint: typeof Phone.afterPaint = (work) =>
  void requestAnimationFrame(() => setTimeout(work));
