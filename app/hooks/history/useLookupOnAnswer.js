import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { deviceDateOf } from '../../../core/dates.js';
import { afterLookup } from '../../../core/search/quota.js';
import { useSend } from '../../context/BrowsingContext';
import { quotaRecord } from '../../services/search/quota';
import { useLookups } from './useLookups';

/** Uses a visit's lookup, once, when the server's whole answer is in front of the user. */
export function useLookupOnAnswer(place, visit, isAnswered) {
  const send = useSend();
  const isDue = useIsFocused() && isAnswered && visit.cost === 'lookup';
  const usesLookup = useLookups().costOf({ place }) === 'lookup';
  useEffect(() => {
    if (!isDue) return;
    if (usesLookup)
      quotaRecord.update((quota) => afterLookup(quota, place, deviceDateOf(Date.now())));
    send('lookupUsed');
  }, [isDue, usesLookup, place, send]);
}
