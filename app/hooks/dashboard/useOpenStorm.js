import { statesForStorm } from '../../../core/map/filter.js';
import { FREE_DAYS, isDayFree } from '../../../core/plan.js';
import { useSend } from '../../context/BrowsingContext';
import { useMapCamera } from '../../context/MapCameraContext';
import { usePlan } from '../../context/PlanContext';
import { useToday } from '../../context/useClock';
import { useOwnFilter } from '../../context/useMapFilter';
import { boundsOfStates } from '../../services/map/stateShapes';

/** Returns `(StormDay)`, which opens the Map on that day and leaves the user's filter as it is. */
export function useOpenStorm() {
  const send = useSend();
  const { flyTo, openMap } = useMapCamera();
  const { isPro, requirePro } = usePlan();
  const ownStates = useOwnFilter()?.states ?? [];
  const today = useToday();

  return ({ date, states: hitStates }) => {
    function show(hasPro) {
      const states = statesForStorm(ownStates, hitStates, hasPro);
      send('stormOpened', { stormDay: date, states });
      flyTo({ bounds: boundsOfStates(states) });
      openMap();
    }
    if (isDayFree(date, today)) show(isPro);
    else requirePro(`Storms older than ${FREE_DAYS} days need Pro.`, () => show(true));
  };
}
