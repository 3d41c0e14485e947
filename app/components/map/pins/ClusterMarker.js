import { StyleSheet, View } from 'react-native';
import { AGE_COLORS } from '../../../../core/map/reportPins.js';
import { countOf } from '../../../../core/units.js';
import { useTheme } from '../../../context/ThemeContext';
import { FONTS } from '../../../styles/type';
import { MapMarker } from '../../canvas/overlays';
import { Text } from '../../shared/Text';

const shortCount = (count) => (count < 1000 ? String(count) : `${Math.floor(count / 1000)}k`);

/** Hollow, so that its size is not read as a hailstone's. Its ring has its newest report's color. */
export function ClusterMarker({ cluster, age, onPress }) {
  const { colors, isDark } = useTheme();
  const figure = shortCount(cluster.count);
  const size = 22 + 4 * figure.length;
  const disc = {
    width: size,
    height: size,
    borderColor: AGE_COLORS[age].ground,
    backgroundColor: colors.raised,
  };
  return (
    <MapMarker
      key={`${age} ${isDark}`}
      point={cluster}
      label={countOf(cluster.count, 'report')}
      zIndex={1}
      onPress={onPress}
    >
      <View style={[styles.disc, disc]}>
        <Text allowFontScaling={false} style={styles.figure}>
          {figure}
        </Text>
      </View>
    </MapMarker>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center', borderWidth: 3, borderRadius: 22 },
  figure: { fontFamily: FONTS.bold, fontSize: 12, lineHeight: 16, letterSpacing: -0.3 },
});
