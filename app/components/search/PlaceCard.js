import { ScrollView, StyleSheet, View } from 'react-native';
import { SAMPLE_LABEL } from '../../../core/notices.js';
import { exactnessOf } from '../../../core/place.js';
import { splitLabel } from '../../../core/searchText.js';
import { usePlace } from '../../context/PlaceContext';
import { usePinMove } from '../../hooks/usePinning';
import { useUnits } from '../../hooks/useSettings';
import { MoveIcon, XIcon } from '../../styles/icons';
import { HistoryButton } from '../history/HistoryButton';
import { PlaceLinks } from '../map/PlaceLinks';
import { Badge } from '../shared/Badge';
import { Button } from '../shared/Button';
import { IconButton } from '../shared/IconButton';
import { Heading, Text } from '../shared/Text';
import { StandInNote } from './StandInNote';

/** The pin's card. `onSearch(text)` opens the search list on that text. */
export function PlaceCard({ place, onSearch }) {
  const { showPlace } = usePlace();
  const move = usePinMove();
  const { title, subtitle } = splitLabel(place);
  const exactness = exactnessOf(place, useUnits());
  return (
    <ScrollView role="region" aria-label="Chosen place" contentContainerStyle={styles.card}>
      <View style={styles.top}>
        <View style={styles.name}>
          <Heading kind="value">{title}</Heading>
          {subtitle !== '' && (
            <Text kind="label" tone="muted">
              {subtitle}
            </Text>
          )}
          {place.sample && <Badge title={SAMPLE_LABEL} />}
        </View>
        <IconButton icon={XIcon} label="Close place" tone="muted" onPress={() => showPlace(null)} />
      </View>
      <Text kind="caption" tone="muted">
        <Text kind="caption" bold>
          {exactness.title}.
        </Text>{' '}
        {exactness.detail}
      </Text>
      {place.typed && <StandInNote place={place} onSearch={onSearch} />}
      <HistoryButton place={place} />
      <View style={styles.actions}>
        <Button title="Move pin" icon={MoveIcon} look="secondary" small onPress={move.start} />
        <PlaceLinks point={place} />
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10, padding: 16 },
  top: { flexDirection: 'row', alignItems: 'flex-start', marginRight: -8 },
  name: { flex: 1, flexDirection: 'column', alignItems: 'flex-start' },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
});
