import SegmentedControl from '@react-native-segmented-control/segmented-control';
import { Platform, StyleSheet, View } from 'react-native';
import { changeLayers, useLayers } from '../../context/LayersContext';
import { useTheme } from '../../context/ThemeContext';
import { tick } from '../../services/haptics';
import { MAP_STYLES } from '../../services/layers';
import { TOUCH_TARGET } from '../../styles/metrics';
import { FONTS } from '../../styles/type';
import { Notice } from '../shared/Notice';

const TITLES = MAP_STYLES.map((style) => style[0].toUpperCase() + style.slice(1));

export function MapStyleChoice() {
  const { colors, isDark } = useTheme();
  const { mapStyle } = useLayers();

  function choose({ nativeEvent }) {
    tick();
    changeLayers({ mapStyle: MAP_STYLES[nativeEvent.selectedSegmentIndex] });
  }

  return (
    <View style={styles.choice}>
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
      {Platform.OS === 'web' && mapStyle !== 'standard' && (
        <Notice>
          Satellite and hybrid need the phone app. The browser shows the standard map.
        </Notice>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  choice: { gap: 10 },
  control: { height: TOUCH_TARGET },
});
