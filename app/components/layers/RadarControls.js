import { StyleSheet, View } from 'react-native';
import { ECHO_SCALE } from '../../../core/echoScale.js';
import { PauseIcon, PlayIcon } from '../../styles/icons';
import { textWidth } from '../../styles/type';
import { IconButton } from '../shared/IconButton';
import { Notice, retryAction } from '../shared/Notice';
import { Text } from '../shared/Text';
import { ColorKey } from './ColorKey';
import { LayerCard } from './LayerCard';
import { Scrubber } from './Scrubber';

const ECHO_COLORS = ECHO_SCALE.map(({ color }) => color);
const STATUS_WORDS = { shown: 'Radar', loading: 'Loading…', missing: 'No radar frame' };

/** Only a limit on requests is worth the server's words, since they say how long to wait. */
export const RadarFault = ({ loop }) => (
  <Notice caution action={retryAction(loop)}>
    {loop.error?.status === 429 ? loop.error.message : "Couldn't load the radar."}
  </Notice>
);

/** Play, pause and the scrubber of a loop, or Retry. `clockOf` puts a frame's time in words. */
export function RadarControls({ loop, clockOf }) {
  const { frames, index, time, status, isPlaying, isBuffering } = loop;
  if (status === 'failed') return <RadarFault loop={loop} />;
  if (!time) {
    return (
      <LayerCard style={styles.waiting}>
        <Text kind="label">Loading radar…</Text>
      </LayerCard>
    );
  }
  const clock = clockOf(Date.parse(time));
  const words = STATUS_WORDS[isBuffering && status === 'shown' ? 'loading' : status];
  return (
    <LayerCard style={styles.card}>
      <IconButton
        icon={isPlaying ? PauseIcon : PlayIcon}
        label={isPlaying ? 'Pause radar' : 'Play radar'}
        tone="accent"
        onPress={isPlaying ? loop.pause : loop.play}
      />
      <View style={styles.scrubber}>
        <Scrubber
          frames={frames}
          index={index}
          valueText={`${clock}, ${words}`}
          onSeek={loop.seek}
        />
        <ColorKey from="Light" to="Heavy" colors={ECHO_COLORS} style={styles.key} />
      </View>
      <View style={styles.words}>
        <Text kind="label" bold style={styles.clock}>
          {clock}
        </Text>
        <Text kind="tiny" tone={status === 'missing' ? 'danger' : 'muted'} style={styles.clock}>
          {words}
        </Text>
      </View>
    </LayerCard>
  );
}

const styles = StyleSheet.create({
  waiting: { minHeight: 52, justifyContent: 'center' },
  card: { flexDirection: 'row', alignItems: 'center', paddingLeft: 2, paddingBottom: 3 },
  scrubber: { flex: 1 },
  key: { flexWrap: 'nowrap', justifyContent: 'center', marginTop: -8, pointerEvents: 'none' },
  // As wide as the longest time with its zone, so that the scrubber does not shift under a finger.
  words: { width: textWidth(112), maxWidth: '55%' },
  clock: { textAlign: 'right', fontVariant: ['tabular-nums'] },
});
