import { use, useEffect } from 'react';
import { createPortal } from 'react-dom';
import { streetLabels } from '../../../../core/map/streetLabels.js';
import { useTheme } from '../../../context/ThemeContext';
import { mapColorsFor } from '../../../styles/mapColors';
import { FONTS } from '../../../styles/type';
import { LeafletContext, useLayer } from './useLayer';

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

function StreetName({ name, lat, lng, tiltDeg }) {
  const { colors, isDark } = useTheme();
  const marker = useLayer((leaflet) =>
    leaflet.marker([lat, lng], {
      pane: 'names',
      interactive: false,
      keyboard: false,
      icon: leaflet.divIcon({
        className: '',
        html: document.createElement('div'),
        iconSize: [0, 0],
      }),
    }),
  );
  useEffect(() => void marker.setLatLng([lat, lng]), [marker, lat, lng]);
  const style = {
    position: 'absolute',
    transform: `translate(-50%, -50%) rotate(${tiltDeg}deg)`,
    whiteSpace: 'nowrap',
    color: colors.text,
    font: `12px ${FONTS.regular}`,
    WebkitTextStroke: `3px ${mapColorsFor(isDark).land}`,
    paintOrder: 'stroke',
  };
  return createPortal(<span style={style}>{name}</span>, marker.options.icon.options.html);
}

export function StreetNames({ streets, view }) {
  return labelsIn(use(LeafletContext), streets, view).map((label) => (
    <StreetName key={label.name} {...label} />
  ));
}
