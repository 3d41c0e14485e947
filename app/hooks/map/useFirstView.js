import { useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { COVERAGE_CENTRE } from '../../../core/geo.js';
import { healthQuery } from '../../api/health';
import { usePlace } from '../../context/BrowsingContext';
import { useMapCamera } from '../../context/MapCameraContext';
import { useIsSample } from '../../context/useIsSample';
import { useShownFilter } from '../../context/useMapFilter';
import { filterRecord } from '../../services/map/mapFilter';
import { boundsOfStates, nearestState } from '../../services/map/stateShapes';
import { addressesRecord } from '../../services/search/addressesRecord';
import { useDeviceLocation } from '../shared/useDeviceLocation';

/** The demo always has recent storms there. */
const SAMPLE_STATE = 'OK';

async function chooseFirstState(position, isSample) {
  const [lastSearched] = await addressesRecord.load();
  await filterRecord.update((filter) => {
    if (filter.states.length > 0) return filter;
    const known = position ?? lastSearched?.place;
    const state = isSample && !known ? SAMPLE_STATE : nearestState(known ?? COVERAGE_CENTRE);
    return { ...filter, states: [state] };
  });
}

/**
 * Opens the map on the filter's states, which at first are the one where the device is, else
 * that of the last search, else the middle one or the demo's.
 */
export function useFirstView() {
  const filter = useShownFilter();
  const place = usePlace();
  const { flyTo } = useMapCamera();
  const { position, isPending } = useDeviceLocation();
  const health = useQuery(healthQuery);
  const isSample = useIsSample();
  const canChoose = !isPending && (position !== null || health.isFetched);
  const hasFilter = Boolean(filter);

  useEffect(() => {
    if (canChoose) chooseFirstState(position, isSample);
  }, [canChoose, position, isSample]);

  const showStates = useEffectEvent(
    () => place || flyTo({ bounds: boundsOfStates(filter.states) }),
  );
  useEffect(() => void (hasFilter && showStates()), [hasFilter]);
}
