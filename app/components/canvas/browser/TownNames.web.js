import { useQuery } from '@tanstack/react-query';
import { use, useEffect, useState } from 'react';
import { townsBox, townsWithRoom } from '../../../../core/map/townLabels.js';
import { boundsAround } from '../../../../core/mercator.js';
import { townsQuery } from '../../../api/towns';
import { GroundName } from './GroundName';
import { LeafletContext } from './useLayer';

const CITY_POPULATION = 100_000;
// A pin stands on the point itself.
const BELOW = 'translate(-50%, 10px)';

function viewOf(map) {
  const { lat, lng: lon } = map.getCenter();
  const { x: width, y: height } = map.getSize();
  const zoom = map.getZoom();
  return { zoom, bounds: boundsAround({ lat, lon, zoom }, { width, height }) };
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
    <GroundName
      key={`${town.name} ${town.lat} ${town.lon}`}
      point={town}
      size={town.population >= CITY_POPULATION ? 12.5 : 11}
      transform={BELOW}
    >
      {town.name}
    </GroundName>
  ));
}
