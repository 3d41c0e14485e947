import Svg, { Polygon } from 'react-native-svg';
import { RADIANS } from '../../../core/geo.js';
import { useTheme } from '../../context/ThemeContext';

const BOX = { width: 280, height: 130, edge: 4 };

/** A gable at the measured angle, as large as its box allows. */
export function RoofDrawing({ angleDeg }) {
  const { colors } = useTheme();
  const { width, height, edge } = BOX;
  const slope = Math.tan(angleDeg * RADIANS);
  const run = Math.min(width / 2 - edge, (height - 2 * edge) / slope);
  const [middle, eaves] = [width / 2, height - edge];
  return (
    <Svg aria-hidden width="100%" height={height} viewBox={`0 0 ${width} ${height}`}>
      <Polygon
        points={[middle - run, eaves, middle, eaves - run * slope, middle + run, eaves].join(' ')}
        fill={colors.tint}
        stroke={colors.accent}
        strokeWidth={4}
        strokeLinejoin="round"
      />
    </Svg>
  );
}
