import { OUTER_RING_MI } from '../../../core/history/rows.js';
import { boundsWithinMiles } from '../../../core/mercator.js';
import { FREE_DAYS, isDayFree } from '../../../core/plan.js';
import { useSend } from '../../context/BrowsingContext';
import { useMapCamera } from '../../context/MapCameraContext';
import { usePlan } from '../../context/PlanContext';
import { useToday } from '../../context/useClock';

/** `open(stormDay)` shows a day of the history of `place` on the map, unless it `isLocked`. */
export function useOpenDay(place, areaBounds) {
  const send = useSend();
  const { flyTo } = useMapCamera();
  const { isPro, openPaywall } = usePlan();
  const today = useToday();
  const isLocked = (stormDay) => !isPro && !isDayFree(stormDay, today);

  function open(stormDay) {
    const show = () => {
      send('dayOpened', { stormDay });
      flyTo({ bounds: areaBounds ?? boundsWithinMiles(place, OUTER_RING_MI) });
    };
    if (!isLocked(stormDay)) return show();
    const storm = `a storm more than ${FREE_DAYS} days old`;
    return openPaywall(
      areaBounds ? `The streets of ${storm} need Pro.` : `The map of ${storm} needs Pro.`,
      show,
    );
  }

  return { open, isLocked };
}
