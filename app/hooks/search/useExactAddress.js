import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { isFinerThan, pinAfter, searchFor } from '../../../core/search/pins.js';
import { geocodeQuery, retryStreets } from '../../api/geocode';
import { useIsDoing } from '../../context/BrowsingContext';
import { useToast } from '../../context/ToastContext';
import { movePins } from '../../services/search/addresses';
import { useGoToPlace } from './useGoToPlace';

/**
 * Asks again for the house that the pin of `address` stands in for. Once search is sure of it,
 * the pin moves there; until then it carries the latest word on its streets. It rests
 * during any other activity, so that a history being read never loses its pin.
 */
export function useExactAddress(address) {
  const standIn = address.place;
  const showToast = useToast();
  const { move } = useGoToPlace();
  const isResting = useIsDoing('resting');
  const isInView = useIsFocused() && isResting;
  const { q, near } = searchFor(standIn);
  const query = useQuery({ ...geocodeQuery(q, near), enabled: isInView, staleTime: 0 });
  const finer = query.data?.filter((place) => isFinerThan(standIn, place)) ?? [];

  const follow = useEffectEvent(() => {
    const place = pinAfter(standIn, query.isError ? null : query.data);
    if (finer.includes(place)) {
      move(address, place);
      showToast({ message: `Moved the pin to ${place.label}` });
    } else if (place !== standIn) movePins([{ address, place }]);
  });
  const isSettled = isInView && query.isFetchedAfterMount && !query.isFetching;
  useEffect(() => void (isSettled && follow()), [isSettled, query.data]);

  return {
    unsureMatches: finer.some((place) => place.clear) ? [] : finer,
    take: (place) => move(address, place),
    retry: {
      title: 'Retry',
      busy: query.isFetching,
      onPress: () => retryStreets(query, q, near),
    },
  };
}
