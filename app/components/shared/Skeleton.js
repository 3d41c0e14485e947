import ContentLoader, { Rect } from 'react-content-loader/native';
import { View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { useReducedMotion } from '../../hooks/shared/useReducedMotion';
import { RADIUS } from '../../styles/metrics';

const GAP = 10;

/** Shimmering blocks of the given `heights`, in the shape of what is loading. */
export function Skeleton({ heights, label = 'Loading', radius = RADIUS.figure }) {
  const { colors } = useTheme();
  const isStill = useReducedMotion();
  const topOf = (count) => heights.slice(0, count).reduce((sum, height) => sum + height + GAP, 0);
  return (
    <View accessible role="progressbar" aria-label={label}>
      <ContentLoader
        width="100%"
        height={topOf(heights.length) - GAP}
        animate={!isStill}
        backgroundColor={colors.card}
        foregroundColor={colors.raised}
      >
        {heights.map((height, index) => (
          <Rect key={index} x={0} y={topOf(index)} rx={radius} width="100%" height={height} />
        ))}
      </ContentLoader>
    </View>
  );
}
