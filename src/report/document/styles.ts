import type { Density } from './context';

/** The blocks of page 1 work out their heights from these sizes, so change the two together. */
export const reportStyles = ({ fontSize, lineHeight, cellPadding, gap }: Density) => `
b, th, h4 { font-weight: 600; }
.whole { display: inline-block; }
.quiet, .note, th { color: #444; }
.note, th, footer { font-size: 10.5px; line-height: 15px; }
.title-line, .spread { display: flex; justify-content: space-between; align-items: baseline; gap: 16px; }
.title-line { padding-bottom: 3px; break-after: avoid; }
.title-line h3, .spread > :last-child { flex: none; }
.title-line p { text-align: right; }

table { width: 100%; border-collapse: collapse; table-layout: fixed; }
th, td { box-sizing: border-box; padding: 3px 10px 3px 0; text-align: left; vertical-align: top; }
th { border-bottom: 1.5px solid #111; vertical-align: bottom; }
td { border-bottom: 1px solid #ccc; }
thead { break-after: avoid; }
.count { padding-right: 0; text-align: right; }

.summary { font-size: ${fontSize}px; line-height: ${lineHeight}px; }
.summary > * + * { margin-top: ${gap}px; }
.summary td { padding-top: ${cellPadding}px; padding-bottom: ${cellPadding}px; }
.summary svg { display: block; }
.dates { font-size: 16px; font-weight: 600; }
.raise { display: flex; padding: ${gap * 0.7}px 0; border: 1.5px solid #111; border-radius: 8px; }
.raise > div { flex: 3 1 0; min-width: 0; padding: 0 14px; box-sizing: border-box; }
.raise > div + div { flex-grow: 2; border-left: 1px solid #aaa; }
.raise li, .raise q { font-size: ${fontSize + 1}px; line-height: ${lineHeight + 3}px; }
.raise li { font-weight: 500; }
ol { padding-left: 2em; }
li { text-align: left; }
q { quotes: '“' '”'; }
.figures { display: flex; break-inside: avoid; }
.figures > div { flex: 1 1 auto; padding: 0 10px; white-space: nowrap; }
.figures > :first-child { padding-left: 0; }
.figures > :last-child { padding-right: 0; }
.figures > div + div { border-left: 1px solid #aaa; }
.figures strong { font-size: ${fontSize + 15}px; line-height: ${lineHeight + 14}px; letter-spacing: -0.6px; }
.pair { display: flex; gap: 28px; break-inside: avoid; }
.pair > div { flex: 0 1 calc(50% - 14px); min-width: 0; }
.titled th:first-child { font-size: 13px; line-height: 18px; font-weight: 700; color: #111; }
tr:has(.total) { background: #eee; }
footer { padding-top: 6px; border-top: 1.5px solid #111; color: #444; break-inside: avoid; }
footer b { color: #111; }

.sheet > h2:first-child { margin-top: 0; }
.sheet > p:has(q) { margin-top: 4px; }
article { margin-top: 14px; }
article h3 { margin-bottom: 2px; }
article > table + p { margin-top: 5px; }
h4 { margin-top: 6px; font-size: 11px; color: #444; break-after: avoid; }
h2 + p, h3 + .quiet { break-after: avoid; }
table + .note { margin-top: 5px; }
img { display: block; max-width: 100%; max-height: 820px; margin-top: 4px; }
figure { margin-top: 14px; }
/* Years of entries are laid out only as the preview reaches them. */
@media screen { article + article + article ~ article { content-visibility: auto; contain-intrinsic-size: auto 500px; } }
`;
