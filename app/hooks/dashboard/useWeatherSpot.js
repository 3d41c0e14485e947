import { useQuery } from '@tanstack/react-query';
import { townQuery } from '../../api/weather';
import { useHomeArea } from '../alerts/useHomeArea';
import { useDeviceLocation } from '../shared/useDeviceLocation';

/** Only the server knows the borders, and beyond them the risk would always read as low. */
export function useDeviceTown() {
  const { position, isPending } = useDeviceLocation();
  const { data: town, isFetched } = useQuery(townQuery(position));
  return { position, town, isAbroad: town === null, isPending: position ? !isFetched : isPending };
}

/**
 * Where the dashboard's weather is for, as `{ name, lat, lon }`: the device, else the home area,
 * else null. It is undefined until that is known.
 */
export function useWeatherSpot() {
  const { position, town, isAbroad, isPending } = useDeviceTown();
  const home = useHomeArea();
  if (!position || isAbroad) return home ?? (isPending ? undefined : null);
  return isPending ? undefined : { ...position, name: town?.label ?? 'Your location' };
}
