import { useQuery } from '@tanstack/react-query';
import { use, useEffect, useState } from 'react';
import { streetBox } from '../../../../core/map/streetBox.js';
import { boundsOf } from '../../../../core/mercator.js';
import { streetsQuery } from '../../../api/streets';
import { useTheme } from '../../../context/ThemeContext';
import { mapColorsFor } from '../../../styles/mapColors';
import { StreetNames } from './StreetNames';
import { StreetsNote } from './StreetsNote';
import { TownNames } from './TownNames';
import { LeafletContext, useLayer } from './useLayer';

const NONE = [];

/** About 9 m wide, and never too thin to follow. */
const widthAt = (zoom) => Math.max(1.25, 18 * 2 ** (zoom - 18));

function Lines({ streets, color, weight }) {
  const layer = useLayer((leaflet) => leaflet.polyline([], { interactive: false }));
  useEffect(() => void layer.setLatLngs(streets.flatMap(({ lines }) => lines)), [layer, streets]);
  useEffect(() => void layer.setStyle({ color, weight }), [layer, color, weight]);
  return null;
}

/** The part of the map that `frame` leaves clear. */
function viewOf(map, { top, bottom }, lastBox) {
  const { x: width, y: height } = map.getSize();
  const bounds = boundsOf(
    [
      [0, top],
      [width, height - bottom],
    ].map((corner) => {
      const { lat, lng: lon } = map.containerPointToLatLng(corner);
      return { lat, lon };
    }),
  );
  return { bounds, zoom: map.getZoom(), box: streetBox(bounds, lastBox) };
}

function noteFor(box, { data, isError }) {
  if (!box) return 'Zoom in to see streets';
  if (isError) return "Streets didn't load";
  if (data?.pending) return 'Getting the streets here…';
  if (data?.unchecked) return "We don't have this county's streets";
  return data?.streets.length === 0 ? 'No streets with addresses here' : null;
}

/** The streets that our server holds, to place a pin by. */
export function Streets({ frame: { top, bottom } }) {
  const { map } = use(LeafletContext);
  const { street } = mapColorsFor(useTheme().isDark);
  const [view, setView] = useState({ box: null });
  useEffect(() => {
    const follow = () => setView(({ box }) => viewOf(map, { top, bottom }, box));
    follow();
    map.on('moveend', follow);
    return () => void map.off('moveend', follow);
  }, [map, top, bottom]);

  const query = useQuery(streetsQuery(view.box));
  if (!view.bounds) return null;
  const streets = (view.box && query.data?.streets) || NONE;
  return (
    <>
      <Lines streets={streets} color={street} weight={widthAt(view.zoom)} />
      {streets.length > 0 ? <StreetNames streets={streets} view={view} /> : <TownNames />}
      <StreetsNote top={top}>{noteFor(view.box, query)}</StreetsNote>
    </>
  );
}
