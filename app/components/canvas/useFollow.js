import { useEffect, useEffectEvent } from 'react';

/** Calls `move` whenever a surface that is ready must go to its `view`, or center it anew. */
export function useFollow({ view: { lat, lon, zoom }, isHeld, frame }, isReady, move) {
  const follow = useEffectEvent(move);
  useEffect(() => {
    if (isReady && isHeld) follow();
  }, [isReady, isHeld, lat, lon, zoom, frame.width, frame.height, frame.top]);
}
