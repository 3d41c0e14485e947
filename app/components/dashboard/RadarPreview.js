import { StyleSheet, View } from 'react-native';
import { deviceClockOf } from '../../../core/dates.js';
import { COVERAGE_CENTRE } from '../../../core/geo.js';
import { roundedPoint } from '../../api/weather';
import { useLayers } from '../../hooks/layers/useLayers';
import { useRadarLoop } from '../../hooks/layers/useRadarLoop';
import { RADIUS } from '../../styles/metrics';
import { MapCanvas } from '../canvas/MapCanvas';
import { LayerCard } from '../layers/LayerCard';
import { RadarFault } from '../layers/RadarControls';
import { RadarTiles } from '../layers/RadarTiles';
import { Press } from '../shared/Press';
import { Text } from '../shared/Text';
import { Section } from './Section';

function captionOf({ status, time }) {
  if (status === 'loading') return 'Loading…';
  const clock = deviceClockOf(time);
  return status === 'missing' ? `No radar frame for ${clock}` : clock;
}

function NewestFrame({ spot }) {
  const loop = useRadarLoop();
  const { showRadar } = useLayers();
  if (loop.status === 'failed') return <RadarFault loop={loop} />;
  const view = spot ? { ...roundedPoint(spot), zoom: 6 } : { ...COVERAGE_CENTRE, zoom: 3 };
  const caption = captionOf(loop);
  return (
    <View style={styles.preview}>
      <View aria-hidden style={styles.map}>
        <MapCanvas key={`${view.lat},${view.lon}`} initialView={view} interactive={false}>
          <RadarTiles loop={loop} />
        </MapCanvas>
      </View>
      <Press
        aria-label={`Open radar on the map, ${caption}`}
        onPress={showRadar}
        style={styles.cover}
      >
        <LayerCard style={styles.caption}>
          <Text kind="caption" bold>
            {caption}
          </Text>
        </LayerCard>
      </Press>
    </View>
  );
}

/** The newest frame around `spot`, or over the whole country. A tap opens the Map with radar on. */
export const RadarPreview = ({ spot }) => (
  <Section title="Radar">
    <NewestFrame spot={spot} />
  </Section>
);

const styles = StyleSheet.create({
  preview: { aspectRatio: 1.6, borderRadius: RADIUS.card, overflow: 'hidden' },
  map: { flex: 1, pointerEvents: 'none' },
  cover: { position: 'absolute', inset: 0, alignItems: 'flex-start', padding: 14 },
  caption: { paddingVertical: 6 },
});
