import { StyleSheet, View } from 'react-native';
import { STEEPEST_DEG } from '../../../core/pitch.js';
import { Hero } from '../shared/Hero';
import { Text } from '../shared/Text';
import { RoofDrawing } from './RoofDrawing';

function statusOf({ rise, heldAt }) {
  if (rise === null) return `Pitch is read up to ${STEEPEST_DEG}°`;
  return heldAt ? `Held at ${rise} in 12` : 'Keep still to hold the reading';
}

export function PitchFigure({ reading }) {
  const { angleDeg, rise, heldAt } = reading;
  const angle = `${angleDeg.toFixed(1)}°`;
  return (
    <View style={styles.figure}>
      <RoofDrawing angleDeg={angleDeg} />
      {rise === null ? (
        <Hero figure={angle} caption="Too steep" />
      ) : (
        <Hero figure={rise} unit="/12" caption={angle} />
      )}
      <Text
        role="status"
        aria-live="polite"
        tone={heldAt ? 'accentText' : 'muted'}
        bold={Boolean(heldAt)}
        centered
      >
        {statusOf(reading)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ figure: { flexGrow: 1, justifyContent: 'center', gap: 8 } });
