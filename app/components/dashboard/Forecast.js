import { useQuery } from '@tanstack/react-query';
import { ScrollView, StyleSheet, View } from 'react-native';
import { deviceClockOf, deviceDateOf, monthAndDay } from '../../../core/dates.js';
import { forecastQuery } from '../../api/weather';
import { useTheme } from '../../context/ThemeContext';
import { useToday } from '../../context/useClock';
import { RADIUS } from '../../styles/metrics';
import { Notice, retryAction } from '../shared/Notice';
import { Skeleton } from '../shared/Skeleton';
import { Text } from '../shared/Text';
import { ForecastDay } from './ForecastDay';
import { Section } from './Section';

function sourceLines({ days, issuedAt, modelStation }) {
  const uses = (source) => days.some((day) => day.source === source);
  const issuedOn = monthAndDay(deviceDateOf(issuedAt));
  return [
    uses('nws') && `National Weather Service, ${issuedOn}, ${deviceClockOf(issuedAt)}`,
    uses('model') && `* Model guidance, near ${modelStation}`,
  ].filter(Boolean);
}

function Days({ forecast }) {
  const { colors } = useTheme();
  const today = useToday();
  return (
    <>
      <View style={[styles.card, { backgroundColor: colors.card }]}>
        <ScrollView horizontal tabIndex={0} contentContainerStyle={styles.days}>
          {forecast.days.map((day) => (
            <ForecastDay key={day.date} day={day} isToday={day.date === today} />
          ))}
        </ScrollView>
      </View>
      <Text kind="caption" tone="muted">
        {sourceLines(forecast).join('\n')}
      </Text>
    </>
  );
}

export function Forecast({ spot }) {
  const query = useQuery(forecastQuery(spot));
  return (
    <Section title="10-day forecast">
      {query.isPending && (
        <Skeleton heights={[156]} radius={RADIUS.card} label="Loading forecast" />
      )}
      {query.data && <Days forecast={query.data} />}
      {query.isError && (
        <Notice caution action={retryAction(query)}>
          {query.data ? "Couldn't refresh the forecast." : 'Forecast unavailable.'}
        </Notice>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.card, overflow: 'hidden' },
  days: { flexGrow: 1, justifyContent: 'space-around', paddingHorizontal: 10, paddingVertical: 16 },
});
