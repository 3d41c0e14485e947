import { formatRange } from '../coverage.js';
import { formatDate } from '../dates.js';
import { everydayName } from '../hailSizes.js';
import { countOf } from '../units.js';
import { capitalized } from './dayWords.js';
import { OUTER_RING_MI } from './rows.js';

export const NOT_NO_HAIL = 'No report does not mean no hail.';
export const NO_REPORT_LINE = `${NOT_NO_HAIL} A report nearby does not show that hail fell on the property.`;

export const TABLE_KEY =
  'A dash means no report within that distance. Where data is missing, ? means unknown and + means ' +
  'at least. Radar is an estimate at the pin.';

export const withinWords = (ringMi) => `within ${countOf(ringMi, 'mile')}`;

export const NEARBY = withinWords(OUTER_RING_MI);

/** "Golf ball size". */
export const sizeWords = (inches) =>
  inches === null ? 'No size given' : `${capitalized(everydayName(inches))} size`;

/** "Last 12 months (Jun 1, 2024 to Jun 1, 2025)": a question with its exact dates. */
export function questionWords(question) {
  if (question.from === question.to) return formatDate(question.from);
  const dates = formatRange(question);
  return dates === question.label ? dates : `${question.label} (${dates})`;
}
