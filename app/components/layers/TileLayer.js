import { useEffect, useLayoutEffect, useState } from 'react';
import { useIsOverdue } from '../../hooks/shared/useIsOverdue';
import { tileTroubles } from '../../services/map/tileTroubles';
import { MapTiles } from '../canvas/overlays';

/** Every pan asks for more tiles, and that is worth a word only when they are slow. */
const SLOW_MS = 500;
const HUNG_MS = 15_000;

/** Draws the `layer` of `useTiles`, and tells it how the tiles are doing. Key it by its source. */
export function TileLayer({ source, checkedAt, visible = true }) {
  const { urlTemplate } = source;
  const [isLoading, setLoading] = useState(true);
  const [hasLoaded, setLoaded] = useState(false);
  const [hasError, setError] = useState(false);
  if (!isLoading && !hasLoaded) setLoaded(true);
  const isWaiting = useIsOverdue(isLoading, SLOW_MS) || !hasLoaded;
  const hasFailed = useIsOverdue(isLoading, HUNG_MS) || hasError;

  useLayoutEffect(
    () => (isWaiting ? tileTroubles.wait(urlTemplate) : undefined),
    [isWaiting, urlTemplate],
  );
  useEffect(() => {
    if (hasFailed) tileTroubles.fail(urlTemplate, checkedAt);
  }, [hasFailed, urlTemplate, checkedAt]);

  return (
    <MapTiles
      source={source}
      visible={visible}
      onLoading={setLoading}
      onError={() => setError(true)}
    />
  );
}
