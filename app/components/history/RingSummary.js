import { shortDate } from '../../../core/dates.js';
import { clockAtPin } from '../../../core/history/atPin.js';
import { formatSize } from '../../../core/units.js';
import { useUnits } from '../../context/useSettings';
import { DetailCard } from '../shared/DetailCard';

/** The largest reported size in each ring, for what was asked. */
export function RingSummary({ answer: { kind, hail, zone } }) {
  const units = useUnits();
  function detailOf({ ringMi, inches, largest }) {
    const label = `within ${ringMi} mi`;
    if (inches === null)
      return { label, value: '—', note: largest ? 'reported, no size' : 'no report' };
    const note = kind === 'date' ? undefined : shortDate(clockAtPin(largest, zone).date);
    return { label, value: formatSize(inches, units), note };
  }
  return <DetailCard compact details={hail.rings.map(detailOf)} />;
}
