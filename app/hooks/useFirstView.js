import { useEffect, useEffectEvent } from 'react';
import { COVERAGE_CENTRE } from '../../core/geo.js';
import { useMapView } from '../context/MapViewContext';
import { usePlace } from '../context/PlaceContext';
import { filterRecord } from '../services/mapFilter';
import { recentsRecord } from '../services/recents';
import { boundsOfStates, nearestState } from '../services/stateShapes';
import { useDeviceLocation } from './useDeviceLocation';
import { useMapFilter } from './useMapFilter';

async function chooseFirstState(position) {
  const [lastSearched] = await recentsRecord.load();
  await filterRecord.update((filter) => {
    if (filter.states.length > 0) return filter;
    return { ...filter, states: [nearestState(position ?? lastSearched ?? COVERAGE_CENTRE)] };
  });
}

/**
 * Opens the map on the filter's states, which at first are the one where the device is, else
 * that of the last search, else the middle one.
 */
export function useFirstView() {
  const filter = useMapFilter();
  const { place } = usePlace();
  const { flyTo } = useMapView();
  const { position, isPending } = useDeviceLocation();
  const hasFilter = Boolean(filter);

  useEffect(() => {
    if (!isPending) chooseFirstState(position);
  }, [isPending, position]);

  const showStates = useEffectEvent(
    () => place || flyTo({ bounds: boundsOfStates(filter.states) }),
  );
  useEffect(() => void (hasFilter && showStates()), [hasFilter]);
}
