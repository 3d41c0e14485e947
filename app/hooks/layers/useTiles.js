import { useQuery } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { tileTroubles } from '../../services/map/tileTroubles';

/**
 * How a TileSource stands. At any `status` but "shown" the map must say why it is bare, or it would
 * read as clear sky. `layer` holds the props of its TileLayer while there is one to draw. Asking
 * `query` again is the Retry for the tiles too.
 * @returns {{ status: 'loading' | 'shown' | 'missing' | 'failed', layer?: object, query: object }}
 */
export function useTiles(source, enabled) {
  const query = useQuery({ ...source.check, enabled });
  const { data, error, dataUpdatedAt: checkedAt } = query;
  const trouble = useSyncExternalStore(tileTroubles.subscribe, () =>
    tileTroubles.of(source.urlTemplate, checkedAt),
  );
  if (error?.status === 404) return { query, status: 'missing' };
  if (error || trouble === 'failed') return { query, status: 'failed' };
  if (!data) return { query, status: 'loading' };
  return { query, status: trouble ?? 'shown', layer: { source, checkedAt } };
}
