import { StyleSheet, View } from 'react-native';
import { SWATH_SCALE } from '../../../../core/radarHail.js';
import { useTheme } from '../../../context/ThemeContext';

const AN_INCH = SWATH_SCALE.find(({ fromIn }) => fromIn === 1).color;

/** A `part`, from 0 to 1, in the color that an inch has on the map. */
export function ShareMeter({ part, height }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.track, { backgroundColor: colors.divider }]}>
      <View style={[styles.fill, { width: `${part * 100}%`, minWidth: height / 2, height }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { marginTop: 3, borderRadius: 4, overflow: 'hidden' },
  fill: { backgroundColor: AN_INCH },
});
