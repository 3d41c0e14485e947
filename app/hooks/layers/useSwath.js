import { FIRST_RADAR_DAY } from '../../../core/radarHail.js';
import { swathTiles } from '../../api/weather';
import { useTiles } from './useTiles';

/** Radar's hail swaths on a storm day, as `useTiles` gives them. The `status` can be "tooEarly". */
export function useSwath(stormDay) {
  const isOnRecord = stormDay >= FIRST_RADAR_DAY;
  const tiles = useTiles(swathTiles(stormDay), isOnRecord);
  return isOnRecord ? tiles : { ...tiles, status: 'tooEarly' };
}
