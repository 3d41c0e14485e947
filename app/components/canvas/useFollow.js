import { useEffect, useEffectEvent } from 'react';

/**
 * Calls `move` whenever a surface must go to its `view`, or center it anew. `readiness` is falsy
 * until the surface is ready, and changes each time that it gets ready again.
 */
export function useFollow({ view: { lat, lon, zoom }, isHeld, frame }, readiness, move) {
  const follow = useEffectEvent(move);
  useEffect(() => {
    if (readiness && isHeld) follow();
  }, [readiness, isHeld, lat, lon, zoom, frame.width, frame.height, frame.top]);
}
