import { onlyDayOf } from '../../../core/map/filter.js';
import { useBrowsing } from '../../context/BrowsingContext';
import { useToday } from '../../context/useClock';
import { useShownFilter } from '../../context/useMapFilter';
import { useLayers } from './useLayers';

/** The `stormDay` whose swath the map draws, or null. The user `canChoose` while it shows one day. */
export function useSwathDay() {
  const historyDay = useBrowsing(({ activity, visit }) => activity === 'day' && visit.stormDay);
  const filter = useShownFilter();
  const today = useToday();
  const { swath = true } = useLayers();
  const shownDay = historyDay || (filter && onlyDayOf(filter, today));
  return { stormDay: swath ? shownDay : null, canChoose: shownDay !== null };
}
