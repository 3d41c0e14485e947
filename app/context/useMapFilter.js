import { useMemo } from 'react';
import { filterForStorm, statesIncluding, withinFreePlan } from '../../core/map/filter.js';
import { filterRecord } from '../services/map/mapFilter';
import { nearestState } from '../services/map/stateShapes';
import { useBrowsing, useSend } from './BrowsingContext';
import { usePlan } from './PlanContext';
import { useToday } from './useClock';
import { useRecord } from './useRecord';

export const changeFilter = (changes) =>
  filterRecord.update((filter) => ({ ...filter, ...changes }));

function useWithinPlan(filter) {
  const { isPro } = usePlan();
  const today = useToday();
  return useMemo(() => {
    if (filter.states.length === 0) return null;
    return isPro ? filter : withinFreePlan(filter, today);
  }, [filter, isPro, today]);
}

/** The user's own Filter, within what the plan allows. Null until it has loaded and has a state. */
export const useOwnFilter = () => useWithinPlan(useRecord(filterRecord).value);

/** The Filter that the map shows: that of a latest storm while one is open, else the user's own. */
export function useShownFilter() {
  const stored = useRecord(filterRecord).value;
  const stormView = useBrowsing((state) => state.stormView);
  return useWithinPlan(
    useMemo(() => (stormView ? filterForStorm(stormView) : stored), [stormView, stored]),
  );
}

/**
 * Returns `(point, { adds }?)`, which brings the state there onto the map. Outside the shown states,
 * a pin would stand on an empty map that looks like calm weather.
 */
export function useIncludeState() {
  const send = useSend();
  const shown = useShownFilter()?.states ?? [];
  const isStormShown = useBrowsing((state) => state.stormView !== null);
  return (point, options) => {
    const states = statesIncluding(shown, point.state ?? nearestState(point), options);
    if (states === shown) return;
    if (isStormShown) send('stormStatesChanged', { states });
    else changeFilter({ states });
  };
}
