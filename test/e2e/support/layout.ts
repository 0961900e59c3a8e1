import { expect, type Page } from '@playwright/test';

/** The smallest phone, with the browser's text size at 200%. It lasts through a reload. */
export async function enlargeText(page: Page): Promise<void> {
  await page.setViewportSize({ width: 320, height: 568 });
  const session = await page.context().newCDPSession(page);
  await session.send('Page.setFontSizes', { fontSizes: { standard: 32 } });
  await expect(page.locator('html')).toHaveCSS('font-size', '32px');
}

/** Fails if a control is too small, covered or out of reach, or if text is cut off or overlaps. */
export async function expectSoundLayout(page: Page): Promise<void> {
  await expect
    .configure({ soft: true })
    .poll(() => layoutFaults(page), { timeout: 5000 })
    .toEqual([]);
}

/** Looks at the top dialog if there is one, and otherwise at the screen, scrolling as a person can. */
const layoutFaults = (page: Page): Promise<string[]> => page.evaluate(findFaults);

// Runs in the page, so it can use nothing from outside itself.
function findFaults(): string[] {
  const LEAST_TARGET = 44;
  const SLACK = 1.5;
  const ROLES = ['button', 'link', 'checkbox', 'radio', 'switch', 'slider', 'tab'];
  const CONTROLS = `button, input, textarea, select, ${ROLES.map((role) => `[role=${role}]`).join()}`;

  const scope = [...document.querySelectorAll('[aria-modal=true]')].at(-1) ?? document.body;
  const faults = new Set<string>();
  const report = (element: Element, fault: string) => faults.add(`"${nameOf(element)}" ${fault}`);
  const nameOf = (element: Element) => (element.ariaLabel ?? element.textContent).slice(0, 50);
  const boxOf = (element: Element) => element.getBoundingClientRect();
  const lineage = (element: Element | null): Element[] =>
    element ? [element, ...lineage(element.parentElement)] : [];
  const scrolls = (element: Element, axis: 'overflowX' | 'overflowY') =>
    /auto|scroll/.test(getComputedStyle(element)[axis]);
  const scrollerOf = (element: Element) =>
    lineage(element.parentElement).find((each) => scrolls(each, 'overflowY'));
  // A toast passes by itself, and a drawing is checked by its own tests.
  const counts = (element: Element) =>
    element.checkVisibility({ visibilityProperty: true }) &&
    !element.closest('[inert], [role=status], svg');
  const overlap = (a: DOMRect, b: DOMRect) =>
    Math.min(a.right, b.right) - Math.max(a.left, b.left) > SLACK &&
    Math.min(a.bottom, b.bottom) - Math.max(a.top, b.top) > Math.min(a.height, b.height) / 4;

  function canBePressed(control: Element) {
    const scrollers = lineage(control.parentElement).filter(
      (each) => scrolls(each, 'overflowX') || scrolls(each, 'overflowY'),
    );
    const scrollBack = scrollers.map((scroller) => {
      const { scrollLeft, scrollTop } = scroller;
      const [inner, outer] = [boxOf(control), boxOf(scroller)];
      if (scrolls(scroller, 'overflowX')) scroller.scrollLeft += inner.left - outer.left;
      if (scrolls(scroller, 'overflowY'))
        scroller.scrollTop += inner.top - outer.top + (inner.height - outer.height) / 2;
      return () => Object.assign(scroller, { scrollLeft, scrollTop });
    });
    const { left, top, width, height } = boxOf(control);
    const hit = document
      .elementsFromPoint(left + width / 2, top + height / 2)
      .find((each) => !each.closest('[role=status]'));
    scrollBack.forEach((back) => back());
    return control.contains(hit ?? null);
  }

  function isCutOff(element: Element, box: DOMRect) {
    const scrollable = { overflowX: false, overflowY: false };
    return lineage(element).some((each) => {
      const style = getComputedStyle(each);
      const edge = boxOf(each);
      scrollable.overflowX ||= scrolls(each, 'overflowX');
      scrollable.overflowY ||= scrolls(each, 'overflowY');
      const bounds = (axis: keyof typeof scrollable) =>
        !scrollable[axis] && (style[axis] !== 'visible' || each.matches(`body, ${CONTROLS}`));
      return (
        (bounds('overflowX') && (box.left < edge.left - SLACK || box.right > edge.right + SLACK)) ||
        (bounds('overflowY') &&
          (box.top < edge.top - box.height / 8 || box.bottom > edge.bottom + box.height / 8))
      );
    });
  }

  const controls = [...scope.querySelectorAll(CONTROLS)].filter(counts);
  for (const control of controls) {
    const box = boxOf(control);
    if (Math.round(Math.min(box.width, box.height)) < LEAST_TARGET)
      report(control, `is only ${Math.round(box.width)} by ${Math.round(box.height)}`);
    if (control.parentElement && isCutOff(control.parentElement, box))
      report(control, 'is cut off');
    if (control.ariaDisabled !== 'true' && !canBePressed(control))
      report(control, 'cannot be pressed');
  }

  const lines: { element: Element; box: DOMRect }[] = [];
  const texts = document.createTreeWalker(scope, NodeFilter.SHOW_TEXT);
  while (texts.nextNode()) {
    const element = texts.currentNode.parentElement;
    if (!element || !counts(element) || !texts.currentNode.textContent?.trim()) continue;
    const isPreview = lineage(element)
      .map((each) => getComputedStyle(each))
      .some((style) => style.webkitLineClamp !== 'none' || style.textOverflow === 'ellipsis');
    if (isPreview) continue;
    // Word by word, since a space may hang over the end of a line.
    for (const { 0: word, index } of texts.currentNode.textContent.matchAll(/\S+/g)) {
      const range = document.createRange();
      range.setStart(texts.currentNode, index);
      range.setEnd(texts.currentNode, index + word.length);
      for (const box of range.getClientRects()) lines.push({ element, box });
    }
  }

  // A field's label and shown value lie within its input on purpose.
  const buttons = controls
    .filter((each) => !each.matches('input, textarea'))
    .map((element) => ({ element, box: boxOf(element) }));
  const pieces = [...lines, ...buttons];
  for (const { element, box } of lines) if (isCutOff(element, box)) report(element, 'is cut off');
  pieces.forEach(({ element, box }, index) => {
    for (const other of pieces.slice(index + 1)) {
      if (
        !overlap(box, other.box) ||
        other.element.contains(element) ||
        element.contains(other.element)
      )
        continue;
      if (scrollerOf(element) === scrollerOf(other.element))
        report(element, `overlaps "${nameOf(other.element)}"`);
    }
  });
  return [...faults];
}
