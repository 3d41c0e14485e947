import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { deviceClockOf } from '../../../core/dates.js';
import { useLiveRadar } from '../../context/LiveRadarContext';
import { useLayout } from '../../context/useLayout';
import { useLayers } from '../../hooks/layers/useLayers';
import { useSwathDay } from '../../hooks/layers/useSwathDay';
import { OutlookLegend } from './OutlookLegend';
import { RadarControls } from './RadarControls';
import { SwathLegend } from './SwathLegend';

/** In a window lower than this, radar's controls leave the outlook's key one line. */
const SHORT_WINDOW = 640;
const SHADOW_ROOM = 8;

function LiveRadarControls() {
  const loop = useLiveRadar();
  const isFocused = useIsFocused();
  // Out of sight the loop stops, and it comes back on the newest frame.
  const reset = useEffectEvent(loop.reset);
  useEffect(() => () => reset(), [isFocused]);
  return <RadarControls loop={loop} clockOf={deviceClockOf} />;
}

/** The layers' keys and the radar's controls, for the column at the foot of the map. */
export function LayersBar() {
  const { outlook, radar } = useLayers();
  const { stormDay } = useSwathDay();
  const isShort = useLayout().height < SHORT_WINDOW;
  if (!stormDay && !outlook && !radar) return null;
  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      style={styles.bar}
      contentContainerStyle={styles.cards}
    >
      {stormDay && <SwathLegend stormDay={stormDay} />}
      {outlook && <OutlookLegend choice={outlook} isOneLine={isShort && radar} />}
      {radar && <LiveRadarControls />}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  bar: { flexGrow: 0, margin: -SHADOW_ROOM },
  cards: { gap: 8, padding: SHADOW_ROOM },
});
