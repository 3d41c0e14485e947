import { useQuery } from '@tanstack/react-query';
import { startTransition, useEffect, useState } from 'react';
import { fetchPart } from '../../api/parts';
import { retryAction } from '../shared/Notice';
import { NoMap } from './NoMap';

const mapPart = fetchPart('map', () => import('./browser/mapPart'));

/** False until the screen around the caller has been painted, so that the search bar comes first. */
function useIsAfterPaint() {
  const [isAfter, setAfter] = useState(false);
  useEffect(() => {
    let frame = requestAnimationFrame(() => {
      frame = requestAnimationFrame(() => startTransition(() => setAfter(true)));
    });
    return () => cancelAnimationFrame(frame);
  }, []);
  return isAfter;
}

export function MapSurface(props) {
  const query = useQuery(mapPart);
  const { data: part, errorUpdateCount } = query;
  const isAfterPaint = useIsAfterPaint();
  if (part) return isAfterPaint && <part.LeafletMap {...props} />;
  return (
    errorUpdateCount > 0 && (
      <NoMap {...props} action={retryAction(query)}>
        The map did not load. Check the connection.
      </NoMap>
    )
  );
}
