import { use, useEffect } from 'react';
import { useTheme } from '../../../context/ThemeContext';
import { useUnits } from '../../../context/useSettings';
import { mapColorsFor } from '../../../styles/mapColors';
import { FONTS } from '../../../styles/type';
import { LeafletContext } from './useLayer';

/** Close in, a map with no roads has nothing else to judge distance by. */
export function ScaleBar({ bottom }) {
  const { leaflet, map } = use(LeafletContext);
  const { label } = mapColorsFor(useTheme().isDark);
  const metric = useUnits() === 'metric';
  useEffect(() => {
    const scale = leaflet.control.scale({ metric, imperial: !metric, maxWidth: 80 }).addTo(map);
    const look = {
      margin: `0 0 ${bottom + 8}px 24px`,
      color: label,
      font: `11px ${FONTS.regular}`,
    };
    Object.assign(scale.getContainer().style, look);
    return () => void scale.remove();
  }, [leaflet, map, bottom, label, metric]);
  return null;
}
