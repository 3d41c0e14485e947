import { useEffect } from 'react';
import { costOfOpening, lookupsLeft, withDateTurnedBack } from '../../../core/search/quota.js';
import { usePlan } from '../../context/PlanContext';
import { useToday } from '../../context/useClock';
import { useRecord } from '../../context/useRecord';
import { quotaRecord } from '../../services/search/quota';

/** `left` is null for Pro and until it is known. `costOf` is `costOfOpening` for this user, today. */
export function useLookups() {
  const { isPro } = usePlan();
  const { value: quota, isLoaded } = useRecord(quotaRecord);
  const today = useToday();
  useEffect(() => void quotaRecord.update((old) => withDateTurnedBack(old, today)), [today]);
  return {
    left: isPro || !isLoaded ? null : lookupsLeft(quota, today),
    costOf: (opening) => costOfOpening({ quota, today, isPro, ...opening }),
  };
}
