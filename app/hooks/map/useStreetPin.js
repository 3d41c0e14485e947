import { streetPlace } from '../../../core/area/area.js';
import { useSend } from '../../context/BrowsingContext';
import { useMapCamera } from '../../context/MapCameraContext';
import { ZOOMS, useGoToPlace } from '../search/useGoToPlace';

/** `goToStreet(day, street)` drops a pin on a street of a StreetDay, and `returnTo(streetsLeft)` goes back. */
export function useStreetPin() {
  const send = useSend();
  const { choose } = useGoToPlace();
  const { flyTo } = useMapCamera();

  async function goToStreet(day, street) {
    const place = streetPlace(day, street);
    const { stormDay, bounds } = day;
    send('streetChosen', { street: { ...street, stormDay }, states: [place.state], bounds });
    await choose(place);
    flyTo({ lat: place.lat, lon: place.lon, zoom: ZOOMS.street });
  }

  async function returnTo({ place, bounds }) {
    await choose(place);
    send('streetsResumed');
    flyTo({ bounds });
  }

  return { goToStreet, returnTo };
}
