import { Suspense, lazy } from 'react';
import { NoMap } from './NoMap';

const NotLoaded = (props) => (
  <NoMap {...props}>The map did not load. Check the connection, then reload the page.</NoMap>
);

// Leaflet and the county outlines are a megabyte that the search bar need not wait for.
const LeafletMap = lazy(() =>
  import('./browser/LeafletMap').then(
    (chunk) => ({ default: chunk.LeafletMap }),
    () => ({ default: NotLoaded }),
  ),
);

export const MapSurface = (props) => (
  <Suspense>
    <LeafletMap {...props} />
  </Suspense>
);
