import { useTheme } from '../../../context/ThemeContext';
import { outlineOf } from '../../../services/map/stateShapes';
import { MapPolygon } from '../../canvas/overlays';

/** Shows where the filter ends, so that the empty states beyond it do not look calm. */
export function StatesOutline({ states }) {
  const { colors } = useTheme();
  return <MapPolygon polygons={outlineOf(states)} stroke={`${colors.accent}B0`} />;
}
