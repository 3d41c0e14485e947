import { useIsFocused } from '@react-navigation/native';
import { Platform, ScrollView, StyleSheet } from 'react-native';
import { largestWords } from '../../../../core/history/words.js';
import { countOf } from '../../../../core/units.js';
import { useSend } from '../../../context/BrowsingContext';
import { useTheme } from '../../../context/ThemeContext';
import { useBackKey } from '../../../hooks/shared/useBackKey';
import { ChevronLeftIcon } from '../../../styles/icons';
import { FLOATING_SHADOW, RADIUS } from '../../../styles/metrics';
import { Button } from '../../shared/Button';
import { Heading, Text } from '../../shared/Text';

/** Takes the search bar's place while the map shows one day of a history. */
export function HistoryDayCard({ place, day }) {
  const { colors } = useTheme();
  const send = useSend();
  const goBack = () => send('historyResumed');
  const row = day.hail ?? { reports: [], max5: null };
  // In a browser that key is Escape, which would fire for an open sheet as well.
  useBackKey(useIsFocused() && Platform.OS === 'android' ? goBack : null);
  const facts = [
    countOf(row.reports.length, `${row.preliminary ? 'preliminary ' : ''}hail report`),
  ];
  return (
    <ScrollView
      role="region"
      aria-label="Storm day"
      style={[styles.card, { backgroundColor: colors.raised }]}
      contentContainerStyle={styles.content}
    >
      <Heading kind="row">{place.label}</Heading>
      <Text kind="caption" tone="muted">
        {facts.filter(Boolean).join(' · ')}
      </Text>
      {row.max5 !== null && (
        <Text kind="caption" tone="muted">
          Largest: {largestWords(row)}
        </Text>
      )}
      <Button
        title="Back to hail history"
        icon={ChevronLeftIcon}
        small
        onPress={goBack}
        style={styles.back}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  card: { ...FLOATING_SHADOW, flexGrow: 0, borderRadius: RADIUS.card },
  content: { gap: 2, padding: 16 },
  back: { marginTop: 10 },
});
