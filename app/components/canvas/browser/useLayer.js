import { createContext, use, useEffect, useState } from 'react';

/** Holds `{ leaflet, map }`, so that overlays need not import Leaflet into the first bundle. */
export const LeafletContext = createContext(null);

/** The layer that `create(leaflet)` makes, once. It is on the map while the caller is mounted. */
export function useLayer(create) {
  const { leaflet, map } = use(LeafletContext);
  const [layer] = useState(() => create(leaflet));
  useEffect(() => {
    layer.addTo(map);
    return () => void layer.remove();
  }, [layer, map]);
  return layer;
}
