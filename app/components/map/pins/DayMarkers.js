import { Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import { TAG_HEIGHT_PX, tagOf, taggedSize, trackOf } from '../../../../core/map/dayPins.js';
import { pinLabel } from '../../../../core/map/reportPins.js';
import { useTheme } from '../../../context/ThemeContext';
import { useUnits } from '../../../context/useSettings';
import { MapLine, MapMarker } from '../../canvas/overlays';
import { Text } from '../../shared/Text';
import { Disc } from './Disc';
import { PinShape } from './PinShape';

function TaggedPin({ pin, onPress }) {
  const { colors, isDark } = useTheme();
  const units = useUnits();
  const { report } = pin;
  const tag = tagOf(report, units);
  const { radius, width, height } = taggedSize(report, units);
  return (
    <MapMarker
      key={`${tag} ${isDark}`}
      point={pin}
      width={width}
      height={height}
      anchorY={radius}
      label={pinLabel(report, units)}
      zIndex={2}
      onPress={onPress}
    >
      <PinShape report={report} box={2 * radius} />
      <View style={[styles.tag, { backgroundColor: colors.raised }]}>
        <Text allowFontScaling={false} bold numberOfLines={1} style={styles.words}>
          {tag}
        </Text>
      </View>
    </MapMarker>
  );
}

/** Draws `dayPins`. A pin that had to make way has a line to a dot on its spot. */
export function DayMarkers({ pins: { drawn, press } }) {
  const { colors } = useTheme();
  return drawn.map((pin) => {
    const track = trackOf(pin.report);
    return (
      <Fragment key={pin.key}>
        {track && <MapLine points={track} stroke={colors.danger} strokeWidth={4} />}
        {pin.movedFrom && (
          <>
            <MapLine points={[pin.movedFrom, pin]} stroke={colors.text} strokeWidth={1} />
            <Disc point={pin.movedFrom} size={5} fill={colors.text} edge={colors.text} />
          </>
        )}
        <TaggedPin pin={pin} onPress={() => press(pin)} />
      </Fragment>
    );
  });
}

const styles = StyleSheet.create({
  tag: { paddingHorizontal: 3, borderRadius: 6 },
  words: { fontSize: 11, lineHeight: TAG_HEIGHT_PX, letterSpacing: -0.2 },
});
