import { createContext, use, useEffect, useEffectEvent } from 'react';
import { worldX, worldY } from '../../../core/mercator.js';

/** The view at which a phone's map last came to rest. */
export const RestingViewContext = createContext(null);

function tileAt({ lat, lon, zoom }) {
  const z = Math.max(0, Math.round(zoom));
  const indexOf = (share) => Math.floor(share * 2 ** z);
  return { z, x: indexOf(worldX(lon)), y: indexOf(worldY(lat)) };
}

/** A phone's map tells no one how its tiles load, so this asks for the one in its middle as well. */
export function useTileProbe(source, { onLoading, onError }) {
  const { z, x, y } = tileAt(use(RestingViewContext));
  const probe = useEffectEvent((signal) => {
    onLoading(true);
    source.fetchTile({ z, x, y }, signal).then(
      () => onLoading(false),
      () => signal.aborted || onError(),
    );
  });
  useEffect(() => {
    const asking = new AbortController();
    probe(asking.signal);
    return () => asking.abort();
  }, [z, x, y]);
}
