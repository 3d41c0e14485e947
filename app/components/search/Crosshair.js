import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { useTheme } from '../../context/ThemeContext';

const ARMS = 'M28 3v16M28 37v16M3 28h16M37 28h16';

/** Marks the map's center, which is the middle of what its `padding` leaves clear. */
export function Crosshair({ padding: { top, bottom } }) {
  const { colors } = useTheme();
  const outlined = [
    { stroke: colors.page, strokeWidth: 5 },
    { stroke: colors.accent, strokeWidth: 2.5 },
  ];
  return (
    <View aria-hidden style={[styles.clearing, { top, bottom }]}>
      <Svg testID="crosshair" width={56} height={56}>
        {outlined.map((pen) => (
          <G key={pen.strokeWidth} fill="none" strokeLinecap="round" {...pen}>
            <Circle cx={28} cy={28} r={17} />
            <Circle cx={28} cy={28} r={0.8} />
            <Path d={ARMS} />
          </G>
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  clearing: {
    position: 'absolute',
    left: 0,
    right: 0,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
});
