import { ScrollView, StyleSheet, View } from 'react-native';
import { SAMPLE_LABEL } from '../../../core/notices.js';
import { splitLabel } from '../../../core/search/searchText.js';
import { useSend } from '../../context/BrowsingContext';
import { XIcon } from '../../styles/icons';
import { HistoryButton } from '../history/HistoryButton';
import { QuestionChip } from '../history/QuestionChip';
import { Badge } from '../shared/Badge';
import { IconButton } from '../shared/IconButton';
import { PlaceLinks } from '../shared/PlaceLinks';
import { Heading, Text } from '../shared/Text';
import { Exactness } from './Exactness';
import { StandInNote } from './StandInNote';

/** The pin's card. `onSearch(text)` opens the search list on that text. */
export function PlaceCard({ place, onSearch }) {
  const send = useSend();
  const { title, subtitle } = splitLabel(place);
  return (
    <ScrollView role="region" aria-label="Chosen place" contentContainerStyle={styles.card}>
      <View style={styles.top}>
        <View style={styles.name}>
          <Heading kind="value">{title}</Heading>
          <View style={styles.under}>
            <Text kind="label" tone="muted" style={styles.subtitle}>
              {subtitle}
            </Text>
            {place.sample && <Badge title={SAMPLE_LABEL} />}
          </View>
        </View>
        <IconButton
          icon={XIcon}
          label="Close place"
          tone="muted"
          onPress={() => send('placeClosed')}
        />
      </View>
      {place.address && <StandInNote key={place.address} place={place} onSearch={onSearch} />}
      <Exactness place={place} />
      <QuestionChip />
      <HistoryButton place={place} />
      <PlaceLinks point={place} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  card: { gap: 8, paddingHorizontal: 16, paddingVertical: 14 },
  top: { flexDirection: 'row', alignItems: 'flex-start', marginRight: -8 },
  name: { flex: 1, alignSelf: 'center' },
  under: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 8 },
  subtitle: { flexShrink: 1 },
});
