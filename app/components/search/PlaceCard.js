import { ScrollView, StyleSheet, View } from 'react-native';
import { SAMPLE_LABEL } from '../../../core/notices.js';
import { claimLine, pinNameOf } from '../../../core/search/address.js';
import { useSend } from '../../context/BrowsingContext';
import { XIcon } from '../../styles/icons';
import { HistoryButton } from '../history/HistoryButton';
import { KeepButton } from '../history/KeepButton';
import { Badge } from '../shared/Badge';
import { IconButton } from '../shared/IconButton';
import { PlaceLinks } from '../shared/PlaceLinks';
import { Heading, Text } from '../shared/Text';
import { Exactness } from './Exactness';
import { QuestionChip } from './QuestionChip';
import { NewHail } from './SavedFigure';
import { StandInNote } from './StandInNote';

/** The pin's card. `onSearch(text)` opens the search list on that text. */
export function PlaceCard({ address, onSearch }) {
  const { place } = address;
  const send = useSend();
  const { title, subtitle } = pinNameOf(address);
  return (
    <View role="region" aria-label="Chosen place" style={styles.card}>
      <ScrollView contentContainerStyle={styles.details}>
        <View style={styles.top}>
          <View style={styles.name}>
            <Heading kind="value">{title}</Heading>
            <View style={styles.under}>
              <Text kind="label" tone="muted" style={styles.subtitle}>
                {subtitle}
              </Text>
              {place.sample && <Badge title={SAMPLE_LABEL} />}
            </View>
            {claimLine(address) !== '' && (
              <Text kind="caption" tone="muted">
                {claimLine(address)}
              </Text>
            )}
          </View>
          <KeepButton address={address} />
          <IconButton
            icon={XIcon}
            label="Close place"
            tone="muted"
            onPress={() => send('placeClosed')}
          />
        </View>
        {place.address && <StandInNote key={address.id} address={address} onSearch={onSearch} />}
        <NewHail address={address} />
        <QuestionChip />
        <Exactness address={address} />
        <PlaceLinks point={place} />
      </ScrollView>
      <View style={styles.foot}>
        <HistoryButton place={place} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flexShrink: 1 },
  details: { gap: 8, paddingHorizontal: 16, paddingTop: 14 },
  // Outside the scroller, so that a short screen never hides the button.
  foot: { paddingHorizontal: 16, paddingTop: 8, paddingBottom: 14 },
  top: { flexDirection: 'row', alignItems: 'flex-start', marginRight: -8 },
  name: { flex: 1, alignSelf: 'center' },
  under: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 8 },
  subtitle: { flexShrink: 1 },
});
