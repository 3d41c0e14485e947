import { lookupsLeft, wasLookedUp } from '../../core/quota.js';
import { usePlan } from '../context/PlanContext';
import { quotaRecord } from '../services/quota';
import { useToday } from './useClock';
import { useRecord } from './useRecord';

/** What a lookup of `place` costs today. */
export function useQuota(place) {
  const { isPro } = usePlan();
  const { value: quota, isLoaded } = useRecord(quotaRecord);
  const today = useToday();
  const left = lookupsLeft(quota, today);
  const isFree = isPro || wasLookedUp(quota, place, today);
  return { isLoaded, isPro, left, isFree, isAllowed: isFree || left > 0 };
}
