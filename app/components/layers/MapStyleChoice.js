import SegmentedControl from '@react-native-segmented-control/segmented-control';
import { StyleSheet } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { changeLayers, useLayers } from '../../hooks/layers/useLayers';
import { tick } from '../../services/haptics';
import { MAP_STYLES, MAP_STYLE_TITLES } from '../../services/map/layers';
import { TOUCH_TARGET } from '../../styles/metrics';
import { FONTS } from '../../styles/type';

const TITLES = Object.values(MAP_STYLE_TITLES);

export function MapStyleChoice() {
  const { colors, isDark } = useTheme();
  const { mapStyle } = useLayers();

  function choose({ nativeEvent }) {
    tick();
    changeLayers({ mapStyle: MAP_STYLES[nativeEvent.selectedSegmentIndex] });
  }

  return (
    <SegmentedControl
      testID="map-style"
      values={TITLES}
      // Android speaks these as the labels.
      testIDS={TITLES}
      selectedIndex={MAP_STYLES.indexOf(mapStyle)}
      onChange={choose}
      appearance={isDark ? 'dark' : 'light'}
      backgroundColor={colors.card}
      tintColor={colors.tint}
      fontStyle={{ color: colors.text, fontFamily: FONTS.regular, fontSize: 14 }}
      activeFontStyle={{ color: colors.accentText, fontFamily: FONTS.bold, fontWeight: 'normal' }}
      style={styles.control}
      tabStyle={styles.control}
    />
  );
}

const styles = StyleSheet.create({
  control: { height: TOUCH_TARGET },
});
