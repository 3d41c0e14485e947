import { useQuery } from '@tanstack/react-query';
import { use, useEffect, useState } from 'react';
import { createPortal } from 'react-dom';
import { townsBox, townsWithRoom } from '../../../../core/map/townLabels.js';
import { boundsAround } from '../../../../core/mercator.js';
import { townsQuery } from '../../../api/towns';
import { useTheme } from '../../../context/ThemeContext';
import { mapColorsFor } from '../../../styles/mapColors';
import { FONTS } from '../../../styles/type';
import { LeafletContext, useLayer } from './useLayer';

const CITY_POPULATION = 100_000;

function viewOf(map) {
  const { lat, lng: lon } = map.getCenter();
  const { x: width, y: height } = map.getSize();
  const zoom = map.getZoom();
  return { zoom, bounds: boundsAround({ lat, lon, zoom }, { width, height }) };
}

function TownName({ town: { name, lat, lon, population } }) {
  const { label, land } = mapColorsFor(useTheme().isDark);
  const marker = useLayer((leaflet) =>
    leaflet.marker([lat, lon], {
      pane: 'names',
      interactive: false,
      keyboard: false,
      icon: leaflet.divIcon({
        className: 'town-name',
        html: document.createElement('div'),
        iconSize: [0, 0],
      }),
    }),
  );
  const style = {
    color: label,
    font: `${population >= CITY_POPULATION ? 12.5 : 11}px ${FONTS.regular}`,
    WebkitTextStroke: `3px ${land}`,
    paintOrder: 'stroke',
  };
  const words = (
    <span aria-hidden style={style}>
      {name}
    </span>
  );
  return createPortal(words, marker.options.icon.options.html);
}

export function TownNames() {
  const { map } = use(LeafletContext);
  const [view, setView] = useState(() => viewOf(map));
  useEffect(() => {
    const follow = () => setView(viewOf(map));
    map.on('moveend', follow);
    return () => void map.off('moveend', follow);
  }, [map]);
  const { data: towns = [] } = useQuery(townsQuery(townsBox(view)));
  return townsWithRoom(towns, view.zoom).map((town) => (
    <TownName key={`${town.name} ${town.lat} ${town.lon}`} town={town} />
  ));
}
