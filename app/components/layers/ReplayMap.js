import { StyleSheet, View } from 'react-native';
import { clockInState } from '../../../core/localTime.js';
import { useTheme } from '../../context/ThemeContext';
import { useLayout } from '../../context/useLayout';
import { useLayers } from '../../hooks/layers/useLayers';
import { useRadarLoop } from '../../hooks/layers/useRadarLoop';
import { PAGE_PADDING } from '../../styles/metrics';
import { MapCanvas } from '../canvas/MapCanvas';
import { MapMarker } from '../canvas/overlays';
import { RadarControls } from './RadarControls';
import { RadarTiles } from './RadarTiles';

const ZOOM = 8;

/** The radar around a report's time and place. The controls lie below, clear of the map's logo. */
export function ReplayMap({ report }) {
  const { colors, isDark } = useTheme();
  const { insets } = useLayout();
  const { mapStyle } = useLayers();
  const loop = useRadarLoop({ around: report.occurredAtUtc });
  const point = { lat: report.lat, lon: report.lon };
  return (
    <>
      <MapCanvas initialView={{ ...point, zoom: ZOOM }} mapStyle={mapStyle}>
        <RadarTiles loop={loop} />
        <MapMarker key={String(isDark)} point={point} label="Where the report was made">
          <View style={[styles.spot, { backgroundColor: colors.text, borderColor: colors.page }]} />
        </MapMarker>
      </MapCanvas>
      <View style={[styles.controls, { paddingBottom: insets.bottom + PAGE_PADDING }]}>
        <RadarControls loop={loop} clockOf={(time) => clockInState(time, report.state).label} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  spot: { width: 18, height: 18, borderRadius: 9, borderWidth: 3 },
  controls: { alignSelf: 'center', width: '100%', maxWidth: 620, padding: PAGE_PADDING },
});
