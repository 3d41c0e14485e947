import { StyleSheet, View } from 'react-native';
import { SAMPLE_LABEL } from '../../../core/notices.js';
import { exactnessOf, isSpot } from '../../../core/place.js';
import { useUnits } from '../../context/useSettings';
import { Badge } from '../shared/Badge';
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
      {place.typed && (
        <Text kind="caption" tone="caution" centered>
          In place of “{place.typed}”
        </Text>
      )}
      {place.sample && <Badge title={`${SAMPLE_LABEL}: a made-up address`} />}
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
  heading: { alignItems: 'center', gap: 4, paddingHorizontal: 8 },
  label: { textTransform: 'uppercase', letterSpacing: 0.5 },
});
