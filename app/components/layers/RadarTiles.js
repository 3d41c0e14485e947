import { TileLayer } from './TileLayer';

/** A loop's frame. The next one is mounted out of sight, so that playing does not flicker. */
export const RadarTiles = ({ loop: { layer, nextLayer } }) =>
  [layer, nextLayer]
    .filter(Boolean)
    .map((each) => <TileLayer key={each.source.urlTemplate} {...each} visible={each === layer} />);
