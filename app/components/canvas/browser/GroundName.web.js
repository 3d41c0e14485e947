import { useEffect } from 'react';
import { createPortal } from 'react-dom';
import { useTheme } from '../../../context/ThemeContext';
import { mapColorsFor } from '../../../styles/mapColors';
import { FONTS } from '../../../styles/type';
import { useLayer } from './useLayer';

/** A name written on the map. `transform` moves its top left corner from the point. */
export function GroundName({ point: { lat, lon }, size, color, transform, children }) {
  const { label, land } = mapColorsFor(useTheme().isDark);
  const marker = useLayer((leaflet) =>
    leaflet.marker([lat, lon], {
      pane: 'names',
      interactive: false,
      keyboard: false,
      icon: leaflet.divIcon({
        className: 'ground-name',
        html: document.createElement('div'),
        iconSize: [0, 0],
      }),
    }),
  );
  useEffect(() => void marker.setLatLng([lat, lon]), [marker, lat, lon]);
  const style = {
    position: 'absolute',
    transform,
    whiteSpace: 'nowrap',
    color: color ?? label,
    font: `${size}px ${FONTS.regular}`,
    WebkitTextStroke: `3px ${land}`,
    paintOrder: 'stroke',
  };
  const words = (
    <span aria-hidden style={style}>
      {children}
    </span>
  );
  return createPortal(words, marker.options.icon.options.html);
}
