import { useEffect } from 'react';
import { useTheme } from '../../../context/ThemeContext';
import { mapColorsFor } from '../../../styles/mapColors';
import { GroundLayer } from './GroundLayer';
import { useLayer } from './useLayer';

export function Outlines() {
  const colors = mapColorsFor(useTheme().isDark);
  const layer = useLayer(() => new GroundLayer({ pane: 'ground', colors }));
  useEffect(() => layer.setColors(colors), [layer, colors]);
  return null;
}
