import { FIGURE_HEIGHT, HEADING_HEIGHT, LINE, ROW_PADDING, TABLE_HEAD_HEIGHT } from './layout.js';
import { markup } from './markup.js';

export const INK = { text: '#191919', muted: '#5c5c5c', accent: '#1B6DC1', rule: '#d5d9de' };

/** Nothing depends on a background, since a printer may leave those out. */
export const styleSheet = (marginPoints) => markup`
@page { size: letter; margin: ${marginPoints}pt; }
* { box-sizing: border-box; margin: 0; padding: 0; }
html { -webkit-text-size-adjust: none; text-size-adjust: none; }
body { font: 10px/${LINE}px Helvetica, Arial, Roboto, sans-serif; color: ${INK.text}; }
section + section { page-break-before: always; }
header { display: flex; gap: 16px; padding-bottom: 6px; border-bottom: 1px solid ${INK.text}; }
header div:first-child { flex: 1; min-width: 0; }
header div:last-child { width: 170px; text-align: right; white-space: nowrap; }
header, h1, dd { word-break: break-word; }
h1 { padding: 2px 0 10px; font-size: 22px; line-height: 27px; letter-spacing: -0.3px; }
h1.long { font-size: 14px; line-height: 18px; }
h2 { height: ${HEADING_HEIGHT}px; padding-top: 16px; font-size: 13px; color: ${INK.accent}; }
p { padding-bottom: 4px; }
dl { display: flex; padding-bottom: 3px; }
dt { width: 95px; color: ${INK.muted}; }
dd { flex: 1; min-width: 0; }
.muted { color: ${INK.muted}; }
.caution { color: #7A4B00; font-weight: bold; }
.sample { height: 24px; margin-top: 6px; border: 2px solid; line-height: 20px; text-align: center; }
.kicker { padding-top: 18px; color: ${INK.accent}; font-weight: bold; letter-spacing: 0.5px; }
.summary { display: flex; gap: 24px; }
.figures { flex: 1; min-width: 0; }
.figure { display: flex; align-items: center; height: ${FIGURE_HEIGHT}px; border-top: 1px solid ${INK.rule}; }
.figure > b { flex: none; width: 104px; font-size: 22px; line-height: 26px; }
.figure > b span { display: block; font-size: 10px; font-weight: normal; line-height: ${LINE}px; }
.figure small { font-size: 11px; font-weight: normal; }
.figures p { padding-top: 8px; border-top: 1px solid ${INK.rule}; font-weight: bold; }
svg { flex: none; font-size: 9px; }
text { stroke: #fff; stroke-width: 2px; paint-order: stroke; }
table { width: 100%; border-spacing: 0; table-layout: fixed; }
tr { page-break-inside: avoid; }
th, td { text-align: left; white-space: nowrap; }
thead tr { height: ${TABLE_HEAD_HEIGHT}px; }
th { padding-bottom: 4px; border-bottom: 1px solid; vertical-align: bottom; font-size: 9px; }
td { padding: ${(ROW_PADDING - 1) / 2}px 0; border-bottom: 1px solid ${INK.rule}; vertical-align: top; }
td div { height: ${LINE}px; }
.dot { display: inline-block; margin-right: 4px; border: 3.5px solid; border-radius: 50%; }
`;
