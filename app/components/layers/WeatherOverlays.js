import { useLiveRadar } from '../../context/LiveRadarContext';
import { useLayers } from '../../hooks/layers/useLayers';
import { useOutlook } from '../../hooks/layers/useOutlook';
import { useSwathDay } from '../../hooks/layers/useSwathDay';
import { MapPolygon } from '../canvas/overlays';
import { RadarTiles } from './RadarTiles';
import { SwathTiles } from './SwathTiles';

/** Hex alpha. Risk areas are stacked, so each must be faint enough to see the map through all. */
const AREA_OPACITY = '55';

function OutlookAreas() {
  const { current } = useOutlook(useLayers().outlook);
  return current?.areas.map(({ label, polygons, fill, stroke }) => (
    <MapPolygon
      key={`${current.stormDay} ${current.issuedAt} ${label}`}
      polygons={polygons}
      fill={fill + AREA_OPACITY}
      stroke={stroke}
    />
  ));
}

function Swath() {
  const { stormDay } = useSwathDay();
  return stormDay && <SwathTiles stormDay={stormDay} />;
}

const LiveRadar = () => <RadarTiles loop={useLiveRadar()} />;

export const WeatherOverlays = () => (
  <>
    <OutlookAreas />
    <Swath />
    <LiveRadar />
  </>
);
