import { lookupsLeft, wasLookedUp } from '../../../core/quota.js';
import { usePlan } from '../../context/PlanContext';
import { useToday } from '../../context/useClock';
import { useRecord } from '../../context/useRecord';
import { quotaRecord } from '../../services/quota';

/** What a lookup of `place` costs today. */
export function useQuota(place) {
  const { isPro } = usePlan();
  const { value: quota, isLoaded } = useRecord(quotaRecord);
  const today = useToday();
  const left = lookupsLeft(quota, today);
  const isFree = isPro || wasLookedUp(quota, place, today);
  return { isLoaded, isPro, left, isFree, isAllowed: isFree || left > 0 };
}
