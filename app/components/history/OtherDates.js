import { StyleSheet, View } from 'react-native';
import { answerOf } from '../../../core/history/answer.js';
import { linksOf } from '../../../core/history/links.js';
import { useThisHour } from '../../context/useClock';
import { useUnits } from '../../context/useSettings';
import { DetailCard } from '../shared/DetailCard';
import { Heading } from '../shared/Text';
import { DateLinks } from './DateLinks';
import { Facts } from './Facts';

/** The totals of one day would repeat its row, unless missing data makes them "at least". */
export const hasTotals = ({ kind, hailDays, rings }) =>
  kind === 'period' && hailDays.length > (rings[0].isPartial ? 0 : 1);

const PeriodTotals = ({ rings, wind }) => (
  <View role="group" aria-label="Largest in this period" style={styles.totals}>
    <Heading kind="label" tone="muted">
      Largest in this period
    </Heading>
    <DetailCard
      compact
      details={rings.map(({ label, short, note }) => ({ label, value: short, note }))}
    />
    <Facts facts={wind} />
  </View>
);

/** What there is besides the date that leads an Evidence. */
export function OtherDates({ place, history, evidence, onAsk }) {
  const now = useThisHour();
  const options = { place, units: useUnits() };
  const { closest, around } = linksOf(history, evidence, now, options);
  return (
    <>
      <DateLinks title="Closest storms" links={closest} onAsk={onAsk} />
      <DateLinks title="Nearest other dates" links={around} onAsk={onAsk} />
      {hasTotals(evidence) && <PeriodTotals {...answerOf(evidence, options)} />}
    </>
  );
}

const styles = StyleSheet.create({ totals: { gap: 10 } });
