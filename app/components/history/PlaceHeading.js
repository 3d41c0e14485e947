import { StyleSheet, View } from 'react-native';
import { exactnessOf, isSpot } from '../../../core/place.js';
import { useUnits } from '../../hooks/useSettings';
import { Heading, Text } from '../shared/Text';

/** The address, and how exact its pin is. */
export function PlaceHeading({ place }) {
  const { title, detail } = exactnessOf(place, useUnits());
  const tone = isSpot(place) ? 'muted' : 'caution';
  return (
    <View style={styles.heading}>
      <Heading centered style={styles.label}>
        {place.precision === 'address' ? place.label.replace(', ', ',\n') : place.label}
      </Heading>
      <Text kind="caption" tone={tone} centered>
        <Text kind="caption" tone={tone} bold>
          {title}.
        </Text>{' '}
        {detail}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: 4, paddingHorizontal: 8 },
  label: { textTransform: 'uppercase', letterSpacing: 0.5 },
});
