import { TYPE } from './layout.js';
import { markup } from './markup.js';
import { CELL_GAP, COLUMN_NAMES_HEIGHT, ROW_PADDING } from './table.js';

export const INK = {
  text: '#191919',
  muted: '#5c5c5c',
  accent: '#1B6DC1',
  caution: '#7A4B00',
  estimate: '#A30D68',
  rule: '#d5d9de',
  card: '#F3F5F7',
};

export const FIGURES_HEIGHT = 96;
export const RINGS_HEIGHT = 72;
export const SAMPLE_STRIP_HEIGHT = 30;

const typeClasses = Object.entries(TYPE).map(
  ([kind, { size, line, bold, above, below }]) =>
    `.${kind} { font-size: ${size}px; line-height: ${line}px; font-weight: ${bold ? 700 : 400}; padding: ${above}px 0 ${below}px; }`,
);
const toneClasses = ['muted', 'accent', 'caution', 'estimate'].map(
  (tone) => `.${tone} { color: ${INK[tone]}; }`,
);

/** Nothing depends on a background, since a printer may leave those out. */
export const styleSheet = (marginPoints) => markup`
@page { size: letter; margin: ${marginPoints}pt; }
* { box-sizing: border-box; margin: 0; padding: 0; }
html { -webkit-text-size-adjust: none; text-size-adjust: none; -webkit-print-color-adjust: exact; }
body { font: ${TYPE.body.size}px/${TYPE.body.line}px Helvetica, Arial, Roboto, sans-serif; color: ${INK.text}; word-break: break-word; }
${typeClasses}
${toneClasses}
section + section { page-break-before: always; }
header { display: flex; gap: 8px; padding-bottom: 6px; border-bottom: 2px solid ${INK.accent}; }
header svg { flex: none; width: 28px; height: 28px; }
header div { flex: 1; min-width: 0; }
header div + div { flex: none; width: 150px; text-align: right; white-space: nowrap; }
.bold { font-weight: bold; }
.typed { padding-right: 12px; }
td.estimate { font-style: italic; }
.sample { height: ${SAMPLE_STRIP_HEIGHT - 6}px; margin-top: 6px; border: 2px solid; line-height: 20px; text-align: center; font-weight: bold; }
.columns { display: flex; }
.columns > div { flex: none; }
.fact > div + div, .pictured > div:first-child { flex: 1; }
.pictured > div:first-child { margin-right: 22px; }
.figures { display: flex; height: ${FIGURES_HEIGHT}px; padding-top: 6px; }
.figures div { flex: 1; }
.figures p { height: 46px; font-size: 17px; line-height: 46px; font-weight: bold; white-space: nowrap; }
.figures b { font-size: 42px; letter-spacing: -1.5px; }
.rings { display: flex; gap: 6px; height: ${RINGS_HEIGHT}px; padding: 4px 0 9px; font-size: 9px; line-height: 12px; }
.rings div { flex: 1; padding: 6px 8px 0; border-radius: 8px; background: ${INK.card}; white-space: nowrap; }
.rings b { display: block; font-size: 15px; line-height: 23px; }
svg { display: block; font-size: 9px; }
text { fill: ${INK.text}; }
table { width: 100%; border-spacing: 0; table-layout: fixed; }
th { height: ${COLUMN_NAMES_HEIGHT}px; border-bottom: 1px solid; font-size: 9px; text-align: left; white-space: nowrap; }
td { padding-right: ${CELL_GAP}px; vertical-align: top; }
tbody tr:first-child td { padding-top: ${ROW_PADDING}px; }
tbody tr:last-child td { padding-bottom: ${ROW_PADDING}px; border-bottom: 1px solid ${INK.rule}; }
.dot { display: inline-block; margin-right: 4px; border: 3.5px solid; border-radius: 50%; }
`;
