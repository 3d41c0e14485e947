import { use } from 'react';
import { streetLabels } from '../../../../core/map/streetLabels.js';
import { useTheme } from '../../../context/ThemeContext';
import { GroundName } from './GroundName';
import { LeafletContext } from './useLayer';

const STRAIGHT_WITHIN_PX = 4;

function labelsIn({ leaflet, map }, streets, { bounds: { south, north, west, east }, zoom }) {
  const { simplify, clipSegment } = leaflet.LineUtil;
  const project = (point) => map.project(point, zoom);
  const frame = leaflet.bounds(project([north, west]), project([south, east]));
  const runs = streets.flatMap(({ name, lines }) =>
    lines.flatMap((line) => {
      const bends = simplify(line.map(project), STRAIGHT_WITHIN_PX);
      return bends.slice(1).flatMap((bend, at) => {
        const [from, to] = clipSegment(bends[at], bend, frame) || [];
        return from ? { name, from, to } : [];
      });
    }),
  );
  const { min, max } = frame;
  return streetLabels(runs, { left: min.x, top: min.y, right: max.x, bottom: max.y }).map(
    ({ x, y, ...label }) => ({ ...label, ...map.unproject([x, y], zoom) }),
  );
}

export function StreetNames({ streets, view }) {
  const { colors } = useTheme();
  return labelsIn(use(LeafletContext), streets, view).map(({ name, lat, lng, tiltDeg }) => (
    <GroundName
      key={name}
      point={{ lat, lon: lng }}
      size={12}
      color={colors.text}
      transform={`translate(-50%, -50%) rotate(${tiltDeg}deg)`}
    >
      {name}
    </GroundName>
  ));
}
