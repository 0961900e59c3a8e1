/** A phone draws on a thread of its own, so nothing has to wait. */
export const afterPaint = (work: () => void): void => work();
