import { Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import { RINGS_MI } from '../../../../core/geo.js';
import { reportsOfDay } from '../../../../core/map/dayPins.js';
import { ringLabelPoint } from '../../../../core/map/ringLabels.js';
import { placeKeyPoint } from '../../../../core/place.js';
import { useTheme } from '../../../context/ThemeContext';
import { MapCircle, MapMarker } from '../../canvas/overlays';
import { Text } from '../../shared/Text';

/** A history's three rings, with their names. */
export function Rings({ place, day }) {
  const { colors, isDark } = useTheme();
  const center = placeKeyPoint(place);
  return RINGS_MI.map((miles) => (
    <Fragment key={`${miles} ${isDark}`}>
      <MapCircle center={center} radiusMi={miles} stroke={colors.accent} />
      <MapMarker
        point={ringLabelPoint(center, miles, reportsOfDay(day))}
        height={20}
        label={`${miles}-mile ring`}
      >
        <View style={[styles.tag, { backgroundColor: colors.raised }]}>
          <Text allowFontScaling={false} tone="accentText" bold style={styles.words}>
            {miles} mi
          </Text>
        </View>
      </MapMarker>
    </Fragment>
  ));
}

const styles = StyleSheet.create({
  tag: { paddingHorizontal: 6, borderRadius: 9 },
  words: { fontSize: 11, lineHeight: 18 },
});
