import { useQueryClient } from '@tanstack/react-query';
import { filterForStorm, requestFor, statesForStorm } from '../../../core/map/filter.js';
import { boundsOf, pointToward } from '../../../core/mercator.js';
import { FREE_DAYS, isDayFree } from '../../../core/plan.js';
import { reportsQuery } from '../../api/reports';
import { useSend } from '../../context/BrowsingContext';
import { useMapCamera } from '../../context/MapCameraContext';
import { usePlan } from '../../context/PlanContext';
import { useToday } from '../../context/useClock';
import { useOwnFilter } from '../../context/useMapFilter';
import { boundsOfStates } from '../../services/map/stateShapes';

/** A swath reaches past its reports, and a lone report needs a town or two around it. */
const MARGIN_MI = 20;

const boundsOfStorm = (reports) =>
  boundsOf(
    reports.flatMap((report) => [45, 225].map((way) => pointToward(report, MARGIN_MI, way))),
  );

/** Returns `(StormDay)`, which opens the Map on that day and leaves the user's filter as it is. */
export function useOpenStorm() {
  const send = useSend();
  const queryClient = useQueryClient();
  const { flyTo, openMap } = useMapCamera();
  const { isPro, requirePro } = usePlan();
  const ownStates = useOwnFilter()?.states ?? [];
  const today = useToday();

  async function frame(stormView) {
    const closeIn = flyTo({ bounds: boundsOfStates(stormView.states) });
    // The map asks the same, and says so if it fails.
    const query = reportsQuery(requestFor(filterForStorm(stormView), today).params);
    const { reports } = await queryClient.fetchQuery(query).catch(() => ({ reports: [] }));
    if (reports.length > 0) closeIn({ bounds: boundsOfStorm(reports) });
  }

  return ({ date: stormDay, states: hitStates }) => {
    function show(hasPro) {
      const states = statesForStorm(ownStates, hitStates, hasPro);
      const stormView = { stormDay, states, hitStates };
      send('stormOpened', stormView);
      frame(stormView);
      openMap();
    }
    if (isDayFree(stormDay, today)) show(isPro);
    else requirePro(`Storms older than ${FREE_DAYS} days need Pro.`, () => show(true));
  };
}
