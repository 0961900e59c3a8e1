import { escape } from 'html-escaper';
import type { GraphLook } from './look';
import type { Mark } from './marks';

const TEXT_ANCHORS = { left: 'start', center: 'middle', right: 'end' };

function serializeAttributes(attributes: Record<string, string | number | undefined>): string {
  return Object.entries(attributes)
    .filter(([, value]) => value !== undefined)
    .map(([name, value]) => `${name}="${escape(String(value))}"`)
    .join(' ');
}

/** Returns the SVG element for `mark`, with its text escaped. */
export function serializeMark(mark: Mark, look: GraphLook): string {
  if ('path' in mark) {
    const { fill = 'none', stroke, lineWidth, lineDash } = mark.paint;
    const attributes = serializeAttributes({
      d: mark.path,
      fill,
      stroke,
      'stroke-width': lineWidth,
      'stroke-dasharray': lineDash?.join(),
    });
    return `<path ${attributes}></path>`;
  }

  const { fill, size, bold, align = 'left' } = mark.lettering;
  const regularWeight = look.medium === 'screen' ? 500 : 400;
  const attributes = serializeAttributes({
    x: mark.x.toFixed(2),
    y: mark.y.toFixed(2),
    fill,
    'dominant-baseline': 'central',
    'text-anchor': TEXT_ANCHORS[align],
    'font-family': look.fontFamily,
    'font-size': size,
    'font-weight': bold ? 600 : regularWeight,
  });
  const singleLineText = mark.text.trim().replace(/\s+/g, ' ');
  return `<text ${attributes}>${escape(singleLineText)}</text>`;
}
