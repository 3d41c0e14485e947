import { StyleSheet, View } from 'react-native';
import Svg, { G, Path, Text } from 'react-native-svg';
import { sketchOf } from '../../../core/map/sketch.js';
import { useTheme } from '../../context/ThemeContext';
import { SIZE_COLORS } from '../../styles/colors';
import { RADIUS } from '../../styles/metrics';
import { FONTS } from '../../styles/type';

const SIZE = 160;
// So that the reports stand out from the swath.
const SHADING_OPACITY = 0.65;
const VIEW_BOX = `${-SIZE / 2} ${-SIZE / 2} ${SIZE} ${SIZE}`;
const SIZES = SIZE_COLORS.map(({ ground }) => ground);

const Paths = ({ paths }) => paths.map((path, index) => <Path key={index} {...path} />);

/** The place, its rings, one day's `reports` and its `swath`. */
export function Sketch({ place, label, ...drawn }) {
  const { colors } = useTheme();
  const { shading, rings, labels, marks } = sketchOf(drawn, {
    place,
    size: SIZE,
    colors: {
      ink: colors.text,
      ground: colors.page,
      ring: colors.muted,
      house: colors.accent,
      sizes: SIZES,
    },
  });
  return (
    <View role="img" aria-label={label} style={[styles.frame, { backgroundColor: colors.page }]}>
      <Svg viewBox={VIEW_BOX} width="100%" height="100%">
        <G opacity={SHADING_OPACITY}>
          <Paths paths={shading} />
        </G>
        <Paths paths={rings} />
        {labels.map(({ y, text }) => (
          <Text
            key={text}
            y={y + 3.2}
            textAnchor="middle"
            fontFamily={FONTS.regular}
            fontSize={9}
            fill={colors.text}
          >
            {text}
          </Text>
        ))}
        <Paths paths={marks} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { aspectRatio: 1, borderRadius: RADIUS.pill, overflow: 'hidden' },
});
