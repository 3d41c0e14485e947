import { useQuery } from '@tanstack/react-query';
import { FIRST_RADAR_DAY } from '../../../core/radarHail.js';
import { swathDayQuery } from '../../api/weather';

function statusOf(stormDay, { data, error }) {
  if (stormDay < FIRST_RADAR_DAY) return 'tooEarly';
  if (error) return error.status === 404 ? 'missing' : 'failed';
  return data ? 'shown' : 'loading';
}

/**
 * Radar's hail swaths on a storm day. Tiles are drawn only while `status` is "shown"; any other
 * must be explained, or a bare map would read as no hail.
 */
export function useSwath(stormDay) {
  const query = useQuery({ ...swathDayQuery(stormDay), enabled: stormDay >= FIRST_RADAR_DAY });
  return { query, status: statusOf(stormDay, query) };
}
