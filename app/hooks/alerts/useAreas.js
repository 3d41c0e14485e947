import { isSilent } from '../../../core/alerts/areas.js';
import { useRecord } from '../../context/useRecord';
import { areasRecord, newsOptInRecord } from '../../services/alerts/areas';

/** The alert areas, oldest first. */
export const useAreas = () => useRecord(areasRecord).value;

export const useNewsOptIn = () => useRecord(newsOptInRecord).value;

/** Whether any message at all is opted in to. */
export function useWantsMessages() {
  const areas = useAreas();
  const newsOptIn = useNewsOptIn();
  return newsOptIn || !areas.every(isSilent);
}
