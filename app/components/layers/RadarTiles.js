import { radarTileTemplate } from '../../api/weather';
import { MapTiles } from '../canvas/overlays';

/** A loop's frame. The next one is mounted out of sight, so that playing does not flicker. */
export function RadarTiles({ loop }) {
  const shownTime = loop.status === 'shown' ? loop.time : undefined;
  return [...new Set([shownTime, loop.upcomingTime])]
    .filter(Boolean)
    .map((time) => (
      <MapTiles
        key={time}
        urlTemplate={radarTileTemplate(time)}
        visible={time === shownTime}
        onError={loop.reportTileFault}
      />
    ));
}
