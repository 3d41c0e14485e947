import { withinFreePlan } from '../../core/map/filter.js';
import { filterRecord } from '../services/mapFilter';
import { usePlan } from './PlanContext';
import { useToday } from './useClock';
import { useRecord } from './useRecord';

export const changeFilter = (changes) =>
  filterRecord.update((filter) => ({ ...filter, ...changes }));

/** The Filter, within what the plan allows. Null until it has loaded and has a state. */
export function useMapFilter() {
  const stored = useRecord(filterRecord).value;
  const { isPro } = usePlan();
  const today = useToday();
  if (stored.states.length === 0) return null;
  return isPro ? stored : withinFreePlan(stored, today);
}
