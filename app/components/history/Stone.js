import { StyleSheet, View } from 'react-native';
import { sizeStep } from '../../../core/hailSizes.js';
import { useTheme } from '../../context/ThemeContext';
import { SIZE_COLORS } from '../../styles/colors';
import { Text } from '../shared/Text';

const QUARTER_IN = 0.955;
const WIDEST = 72;
const MOST_POINTS_AN_INCH = 30;
/** Radar says no more than "over" this. */
const LARGEST_ESTIMATE_IN = 4;

const disc = (width) => ({ width, height: width, borderRadius: width / 2 });

/** A hailstone to scale beside a quarter. An estimate is only an outline. */
export function Stone({ inches, isEstimate }) {
  const { colors } = useTheme();
  const drawnIn = isEstimate ? Math.min(inches, LARGEST_ESTIMATE_IN) : inches;
  const scale = Math.min(MOST_POINTS_AN_INCH, WIDEST / drawnIn);
  const look = isEstimate
    ? [styles.estimate, { borderColor: colors.muted }]
    : { backgroundColor: SIZE_COLORS[sizeStep(inches)].ground };
  return (
    <View aria-hidden style={styles.pair}>
      <View style={[disc(QUARTER_IN * scale), styles.coin, { borderColor: colors.muted }]}>
        <Text
          tone="muted"
          allowFontScaling={false}
          style={{ fontSize: scale * 0.36, lineHeight: scale * 0.5 }}
        >
          25¢
        </Text>
      </View>
      <View style={[disc(drawnIn * scale), look]} />
    </View>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', alignItems: 'flex-end', gap: 4 },
  coin: { alignItems: 'center', justifyContent: 'center', borderWidth: 1 },
  estimate: { borderWidth: 2, borderStyle: 'dashed' },
});
