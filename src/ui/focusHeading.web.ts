import type * as Phone from './focusHeading';

/** Starts the keyboard and screen readers at the top of a screen, unless a field has the focus. */
export const focusHeading: typeof Phone.focusHeading = (screen) => {
  if (!(screen instanceof HTMLElement) || screen.contains(document.activeElement)) return;
  const heading = screen.querySelector('h1');
  if (!heading) return;
  heading.tabIndex = -1;
  heading.style.outline = 'none';
  heading.focus({ preventScroll: true });
};
