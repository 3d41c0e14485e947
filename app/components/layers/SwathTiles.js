import { MINUTE_MS } from '../../../core/dates.js';
import { useSwath } from '../../hooks/layers/useSwath';
import { TileLayer } from './TileLayer';

export function SwathTiles({ stormDay }) {
  const { layer, query } = useSwath(stormDay);
  if (!layer) return null;
  // The running day's swaths grow.
  const edition = query.data.preliminary ? Math.floor(layer.checkedAt / MINUTE_MS) : 'final';
  return <TileLayer key={`${stormDay} ${edition}`} {...layer} />;
}
