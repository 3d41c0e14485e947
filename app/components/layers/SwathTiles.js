import { MINUTE_MS } from '../../../core/dates.js';
import { swathTileTemplate } from '../../api/weather';
import { useSwath } from '../../hooks/layers/useSwath';
import { MapTiles } from '../canvas/overlays';

export function SwathTiles({ stormDay }) {
  const { status, query } = useSwath(stormDay);
  if (status !== 'shown') return null;
  return (
    <MapTiles
      // The running day's swaths grow.
      key={query.data.preliminary ? Math.floor(query.dataUpdatedAt / MINUTE_MS) : 'final'}
      urlTemplate={swathTileTemplate(stormDay)}
      // If the server is out of reach this fails too, and the key says so.
      onError={() => query.refetch({ cancelRefetch: false })}
    />
  );
}
