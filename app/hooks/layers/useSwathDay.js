import { useBrowsing } from '../../context/BrowsingContext';
import { useShownFilter } from '../../context/useMapFilter';
import { useLayers } from './useLayers';

/**
 * The `stormDay` whose swaths the map draws, or null. A history's day always has them; on any other
 * single day they are a layer that the user `canChoose`.
 */
export function useSwathDay() {
  const historyDay = useBrowsing(({ activity, visit }) => activity === 'day' && visit.stormDay);
  const singleDay = useShownFilter()?.singleDay ?? null;
  const { swath } = useLayers();
  if (historyDay) return { stormDay: historyDay, canChoose: false };
  return { stormDay: swath ? singleDay : null, canChoose: singleDay !== null };
}
