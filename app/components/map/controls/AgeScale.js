import { formatDate } from '../../../../core/dates.js';
import { AGE_COLORS } from '../../../../core/map/reportPins.js';
import { ColorKey } from '../../layers/ColorKey';

const COLORS = AGE_COLORS.map(({ ground }) => ground);

/** The pins' colors between the first and last day of `range`. */
export function AgeScale({ range: { from, to }, kind }) {
  const year = from.slice(0, 4) !== to.slice(0, 4);
  const end = (date) => formatDate(date, { short: true, year });
  return <ColorKey from={end(from)} to={end(to)} colors={COLORS} kind={kind} />;
}
