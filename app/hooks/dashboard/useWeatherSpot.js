import { useQuery } from '@tanstack/react-query';
import { townQuery } from '../../api/weather';
import { useHomeArea } from '../alerts/useHomeArea';
import { useDeviceLocation } from '../shared/useDeviceLocation';

/**
 * Where the dashboard's weather is for, as `{ name, lat, lon }`: the device, else the home area,
 * else null. It is undefined while the device is still being asked and there is no area to go by.
 */
export function useWeatherSpot() {
  const { position, isPending } = useDeviceLocation();
  const home = useHomeArea();
  const town = useQuery(townQuery(position)).data;
  if (position) return { ...position, name: town?.label ?? 'Your location' };
  return home ?? (isPending ? undefined : null);
}
