import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState } from 'react';
import { MINUTE_MS } from '../../../core/dates.js';
import { finerThan } from '../../../core/pins.js';
import { formatNear } from '../../../core/searchText.js';
import { ASK_AGAIN_MS, awaitsStreets, geocodeQuery } from '../../api/geocode';
import { usePlace } from '../../context/PlaceContext';
import { useToast } from '../../context/ToastContext';
import { useGoToPlace } from './usePinning';

const WAIT_MS = 2 * MINUTE_MS;

const lastAnswerAt = (state) => Math.max(state.dataUpdatedAt, state.errorUpdatedAt);

/**
 * Asks again for the address that `standIn` stands in for, and moves the pin and its recent search
 * there once search is sure of it. It rests during another search or screen, so that a history
 * being read never loses its pin.
 * @returns {{ status: 'looking' | 'late' | 'several' | 'missing', retry: Function }}
 */
export function useExactAddress(standIn) {
  const goToPlace = useGoToPlace();
  const showToast = useToast();
  const { isSearching } = usePlace();
  const isInView = useIsFocused() && !isSearching;
  const [deadline, setDeadline] = useState(() => Date.now() + WAIT_MS);

  const isPending = (places) => (places ? awaitsStreets(places) : standIn.pending);
  const query = useQuery({
    ...geocodeQuery(standIn.typed, formatNear(standIn)),
    enabled: isInView,
    staleTime: 0,
    refetchInterval: ({ state }) =>
      isPending(state.data) && lastAnswerAt(state) < deadline && ASK_AGAIN_MS,
  });

  const finer = finerThan(standIn, query.data ?? []);
  const found = isInView && finer.find((place) => place.clear);
  const upgrade = useEffectEvent((place) => {
    goToPlace(place, { replacing: standIn });
    showToast({ message: `Moved the pin to ${place.label}` });
  });
  useEffect(() => void (found && upgrade(found)), [found]);

  function retry() {
    setDeadline(Date.now() + WAIT_MS);
    query.refetch();
  }

  if (found || isPending(query.data)) {
    return { status: found || lastAnswerAt(query) < deadline ? 'looking' : 'late', retry };
  }
  return { status: finer.length > 0 ? 'several' : 'missing', retry };
}
