// The only module that touches echarts. It is large, so reach it through `import()` alone.
// The package's index files would bring in every kind of chart, since Metro drops no unused code.
import 'echarts/lib/chart/line';
import 'echarts/lib/component/gridSimple';
import { init, setPlatformAPI, use as install } from 'echarts/core';
import { SVGRenderer } from 'echarts/renderers';
import { textWidth } from '../textSize';
import type { Graph } from './layout';
import { SCORES } from './plot';
import { serializeMark } from './serializeMark';

install(SVGRenderer);
// Text is placed by its anchor, so an estimate will do where a canvas would have to load the font.
setPlatformAPI({ measureText: (text) => ({ width: textWidth(text, 11) }) });

/** A day this wide has room for its score inside its dot. */
const NUMBERED_DOT_WIDTH = 12;
const DOT_WIDTH = 5;

function moodLine({ points, look, axis }: Graph) {
  const { colors, medium, fontFamily } = look;
  const isNumbered = medium === 'paper' && axis.dayWidth >= NUMBERED_DOT_WIDTH;
  const dotSize = isNumbered ? Math.min(14, axis.dayWidth - 1) : 8;
  return {
    type: 'line',
    z: 3,
    clip: false,
    connectNulls: false,
    emphasis: { disabled: true },
    lineStyle: { color: colors.accent, width: 1.7, join: 'round' },
    label: {
      show: isNumbered,
      position: 'inside',
      color: colors.onAccent,
      fontFamily,
      fontSize: dotSize * 0.68,
      fontWeight: 600,
    },
    data: points.map(({ x, width, mood }, index) => {
      if (!mood) return { value: [x, null] };
      const isAlone = !points[index - 1]?.mood && !points[index + 1]?.mood;
      const hasRoom = width >= DOT_WIDTH;
      return {
        value: [x, mood.mean],
        symbol: hasRoom || isAlone ? 'circle' : 'none',
        symbolSize: Math.max(4.5, Math.min(dotSize, width - 1)),
        itemStyle: {
          color: look.swatch(mood.mean).fill,
          borderColor: colors.text,
          borderWidth: 0.8,
        },
      };
    }),
  };
}

function renderMoodChart(graph: Graph): string {
  const { width, height, axis, plot } = graph;
  const chart = init(null, null, { renderer: 'svg', ssr: true, width, height });
  try {
    chart.setOption({
      animation: false,
      grid: { left: axis.left, width: axis.right - axis.left, ...plot, outerBoundsMode: 'none' },
      xAxis: { type: 'value', min: axis.left, max: axis.right, show: false },
      yAxis: { type: 'value', min: 0.5, max: SCORES.length + 0.5, show: false },
      series: [moodLine(graph)],
    });
    // The style sheet holds only hover effects, which neither paper nor a phone has.
    return chart.renderToSVGString().replace(/<style[^]*<\/style>/, '');
  } finally {
    chart.dispose();
  }
}

/** Inserts the marks behind the mood line. They bypass echarts, which would parse every path. */
export function toSvg(graph: Graph): string {
  const marks = graph.marks.map((mark) => serializeMark(mark, graph.look)).join('');
  return renderMoodChart(graph).replace(/<svg[^>]*>/, (openingTag) => openingTag + marks);
}
