import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { isFinerThan, rechecked } from '../../../core/search/pins.js';
import { formatNear } from '../../../core/search/searchText.js';
import { geocodeQuery, retryStreets } from '../../api/geocode';
import { useIsDoing, useSend } from '../../context/BrowsingContext';
import { useToast } from '../../context/ToastContext';
import { replaceRecent } from '../../services/search/recents';
import { useGoToPlace } from './useGoToPlace';

/**
 * Asks again for the address that `standIn` stands in for. Once search is sure of the house, the
 * pin and its recent move there; until then they carry the latest word on its streets. It rests
 * during any other activity, so that a history being read never loses its pin.
 */
export function useExactAddress(standIn) {
  const send = useSend();
  const showToast = useToast();
  const { showHouse } = useGoToPlace();
  const isResting = useIsDoing('resting');
  const isInView = useIsFocused() && isResting;
  const asked = [standIn.address, formatNear(standIn)];
  const query = useQuery({ ...geocodeQuery(...asked), enabled: isInView, staleTime: 0 });
  const finer = query.data?.filter((place) => isFinerThan(standIn, place)) ?? [];

  const follow = useEffectEvent(() => {
    const house = finer.find((place) => place.clear);
    if (house) {
      showHouse(standIn, house);
      return showToast({ message: `Moved the pin to ${house.label}` });
    }
    const latest = rechecked(standIn, query.isError ? null : query.data);
    if (latest === standIn) return undefined;
    send('pinReplaced', { from: standIn, to: latest });
    return replaceRecent(standIn, latest);
  });
  const isSettled = isInView && query.isFetchedAfterMount && !query.isFetching;
  useEffect(() => void (isSettled && follow()), [isSettled, query.data]);

  return {
    hasUnsureMatch: finer.length > 0 && !finer.some((place) => place.clear),
    retry: {
      title: 'Retry',
      busy: query.isFetching,
      onPress: () => retryStreets(query, ...asked),
    },
  };
}
