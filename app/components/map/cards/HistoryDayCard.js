import { ScrollView, StyleSheet, View } from 'react-native';
import { evidenceOf } from '../../../../core/history/evidence.js';
import { dayLines, daysBeside } from '../../../../core/map/dayCard.js';
import { useBrowsing, useQuestion } from '../../../context/BrowsingContext';
import { useTheme } from '../../../context/ThemeContext';
import { useThisHour } from '../../../context/useClock';
import { useLayout } from '../../../context/useLayout';
import { useUnits } from '../../../context/useSettings';
import { useBackToHistory } from '../../../hooks/history/useBackToHistory';
import { ChevronLeftIcon, ChevronRightIcon } from '../../../styles/icons';
import { FLOATING_SHADOW, RADIUS } from '../../../styles/metrics';
import { Button } from '../../shared/Button';
import { Heading, Text } from '../../shared/Text';
import { DayStep } from './DayStep';

/** Takes the search bar's place while the map shows one day of a history. */
export function HistoryDayCard({ place, history, day }) {
  const { isWide } = useLayout();
  const { colors } = useTheme();
  const units = useUnits();
  const list = useBrowsing((state) => state.visit?.list);
  const evidence = evidenceOf(history, useQuestion(), useThisHour());
  const { earlier, later } = daysBeside(evidence, day.stormDay, list);
  const goBack = useBackToHistory();
  return (
    <View
      role="region"
      aria-label="Storm day"
      style={[styles.card, { backgroundColor: colors.raised }]}
    >
      <ScrollView aria-live="polite" style={styles.facts}>
        <Heading kind="label" bold numberOfLines={1}>
          {place.label}
        </Heading>
        {dayLines(day, { place, units }).map((line) => (
          <Text key={line} kind="caption" tone="muted">
            {line}
          </Text>
        ))}
      </ScrollView>
      <View style={styles.actions}>
        <DayStep title="Earlier" icon={ChevronLeftIcon} place={place} stormDay={earlier} />
        {!isWide && (
          <Button title="Back to hail history" small onPress={goBack} style={styles.back} />
        )}
        <DayStep title="Later" icon={ChevronRightIcon} place={place} stormDay={later} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { ...FLOATING_SHADOW, flexShrink: 1, gap: 8, padding: 12, borderRadius: RADIUS.card },
  facts: { flexGrow: 0, paddingHorizontal: 6 },
  actions: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: 6 },
  back: { flex: 1 },
});
