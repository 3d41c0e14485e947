import { StyleSheet, View } from 'react-native';
import { PauseIcon, PlayIcon } from '../../styles/icons';
import { IconButton } from '../shared/IconButton';
import { Notice, retryAction } from '../shared/Notice';
import { Text } from '../shared/Text';
import { LayerCard } from './LayerCard';
import { Scrubber } from './Scrubber';

const STATUS_WORDS = { shown: 'Radar', loading: 'Loading…', missing: 'No radar frame' };

export const RadarFault = ({ loop }) => (
  <Notice caution action={retryAction(loop)}>
    {[429, 503].includes(loop.error?.status) ? loop.error.message : "Couldn't load the radar."}
  </Notice>
);

/** Play, pause and the scrubber of a loop, or Retry. `clockOf` puts a frame's time in words. */
export function RadarControls({ loop, clockOf }) {
  const { frames, index, time, status, isPlaying } = loop;
  if (status === 'failed') return <RadarFault loop={loop} />;
  if (!time) {
    return (
      <LayerCard style={styles.waiting}>
        <Text kind="label">Loading radar…</Text>
      </LayerCard>
    );
  }
  const clock = clockOf(Date.parse(time));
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
          valueText={`${clock}, ${STATUS_WORDS[status]}`}
          onSeek={loop.seek}
        />
      </View>
      <View style={styles.words}>
        <Text kind="label" bold style={styles.clock}>
          {clock}
        </Text>
        <Text kind="tiny" tone={status === 'missing' ? 'danger' : 'muted'} style={styles.clock}>
          {STATUS_WORDS[status]}
        </Text>
      </View>
    </LayerCard>
  );
}

const styles = StyleSheet.create({
  waiting: { minHeight: 52, justifyContent: 'center' },
  card: { flexDirection: 'row', alignItems: 'center', paddingLeft: 2, paddingVertical: 4 },
  scrubber: { flex: 1 },
  // A steady width, so that the scrubber does not shift under a finger.
  words: { width: 104, paddingLeft: 4 },
  clock: { textAlign: 'right', fontVariant: ['tabular-nums'] },
});
