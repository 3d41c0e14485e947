import { useEffect, useRef, useState } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';
import { isInCoverageBox } from '../../../core/geo.js';
import { addressKeptAt, devicePin, hasMoved, movedPin } from '../../../core/pins.js';
import { exactnessOf } from '../../../core/place.js';
import { fetchTown } from '../../api/geocode';
import { useMapView } from '../../context/MapViewContext';
import { usePlace } from '../../context/PlaceContext';
import { useToast } from '../../context/ToastContext';
import { useDeviceLocation } from '../shared/useDeviceLocation';

const OUTSIDE = 'That spot is outside the lower 48 states and DC, where we have no reports.';

/** Near enough to tell roofs apart, or far enough to show that the pin is only a center. */
const ZOOMS = { address: 16, point: 16, street: 15, zip: 12, city: 11 };
const CLOSER_TO_MOVE = 2;
/** A browser's map has no streets or roofs, so any closer it would be blank. */
const CLOSEST_ARRIVAL = Platform.OS === 'web' ? 11 : Infinity;

const viewOf = ({ lat, lon, precision }) => ({
  lat,
  lon,
  zoom: Math.min(ZOOMS[precision], CLOSEST_ARRIVAL),
});

/** Returns `(place, { replacing })`, which drops the pin, saves it and flies to it. */
export function useGoToPlace() {
  const { choosePlace } = usePlace();
  const { flyTo } = useMapView();
  return (place, options) => {
    choosePlace(place, options);
    flyTo(viewOf(place));
    AccessibilityInfo.announceForAccessibility(
      `Pin at ${place.label}. ${exactnessOf(place).title}.`,
    );
  };
}

/** `{ town }`, which is null with no signal, or `{ isOutside }`. */
async function lookAround(point) {
  if (!isInCoverageBox(point)) return { isOutside: true };
  return fetchTown(point).then(
    (town) => ({ town }),
    (error) => ({ town: null, isOutside: error.status === 404 }),
  );
}

/**
 * Puts a pin at the point that `find` resolves to, through `place(point, town)`. Once the
 * component has gone, the user has moved on, and a late answer places nothing.
 */
function usePointPin(find, place) {
  const showToast = useToast();
  const [isBusy, setBusy] = useState(false);
  const isMounted = useRef(false);
  useEffect(() => {
    isMounted.current = true;
    return () => void (isMounted.current = false);
  }, []);

  async function pin() {
    setBusy(true);
    const point = await find();
    const around = point && (await lookAround(point));
    setBusy(false);
    if (!around || !isMounted.current) return;
    if (around.isOutside) showToast({ message: OUTSIDE });
    else place(point, around.town);
  }
  return { isBusy, pin };
}

export function useDevicePin(onFound) {
  const { locate } = useDeviceLocation();
  return usePointPin(locate, (fix, town) => onFound(devicePin(fix, town)));
}

/** `start` puts the crosshair on the pin, and `pin` then moves the pin to the crosshair. */
export function usePinMove() {
  const { place, startMoving, rest } = usePlace();
  const { flyTo, getCenter } = useMapView();
  const goToPlace = useGoToPlace();

  function start() {
    startMoving();
    flyTo({ ...viewOf(place), zoom: ZOOMS[place.precision] + CLOSER_TO_MOVE });
  }

  function cancel() {
    rest();
    flyTo(viewOf(place));
  }

  const moving = usePointPin(getCenter, (point, town) => {
    // A pin that has not moved is still an estimate or a center, whatever was pressed.
    if (!hasMoved(place, point)) return cancel();
    const replacing = addressKeptAt(place, point) && place;
    return goToPlace(movedPin(place, point, town), { replacing });
  });
  return { ...moving, start, cancel };
}
