import { StyleSheet, View } from 'react-native';
import { formatDate } from '../../../core/dates.js';
import { everydayName } from '../../../core/hailSizes.js';
import { largestReportOf, ringOf, ringsOf } from '../../../core/history/rows.js';
import { largestByRing } from '../../../core/history/summary.js';
import { largestWords, latestWords, nightWords, withinWords } from '../../../core/history/words.js';
import { formatSize, sizeParts } from '../../../core/units.js';
import { useUnits } from '../../context/useSettings';
import { DetailCard } from '../shared/DetailCard';
import { Hero } from '../shared/Hero';
import { Heading, Text } from '../shared/Text';
import { RowMarks } from './HistoryRow';

/** The newest storm day: its largest report with its ring, and any smaller hail that was closer. */
export function LatestHero({ history }) {
  const [row] = history.rows;
  const units = useUnits();
  const report = largestReportOf(row);
  const closer = ringsOf(row).find(({ inches }) => inches !== null && inches < row.max5);
  const { value, unit } = row.max5 === null ? { value: 'Hail' } : sizeParts(row.max5, units);
  return (
    <View accessible style={styles.latest}>
      <Hero
        overline={`${latestWords(history)} · ${formatDate(row.stormDay)}`}
        figure={value}
        unit={unit && ` ${unit}`}
      />
      <Text kind="value" bold centered style={styles.ring}>
        {withinWords(ringOf(report))}
      </Text>
      <Text kind="label" tone="muted" centered>
        {largestWords(row)}
        {closer && `\nCloser: ${formatSize(closer.inches, units)} ${withinWords(closer.ringMi)}`}
      </Text>
      <RowMarks night={nightWords(row)} preliminary={row.preliminary} />
    </View>
  );
}

function ringDetail({ ringMi, inches, row, dayCount }, units) {
  const label = `within ${ringMi} mi`;
  if (!row) return { label, value: '—', note: dayCount > 0 ? 'reported, no size' : 'no report' };
  const day = formatDate(row.stormDay, { short: true });
  const note = [
    everydayName(inches),
    day,
    nightWords(row) && 'overnight',
    row.preliminary && 'preliminary',
  ];
  return { label, value: formatSize(inches, units), note: note.filter(Boolean).join('\n') };
}

export function LargestCard({ history: { rows, coverage } }) {
  const units = useUnits();
  return (
    <View style={styles.largest}>
      <Heading>Largest {coverage.gaps.length > 0 ? 'on record' : 'since 2015'}</Heading>
      <DetailCard details={largestByRing(rows).map((ring) => ringDetail(ring, units))} />
    </View>
  );
}

const styles = StyleSheet.create({
  latest: { alignItems: 'center', gap: 4 },
  ring: { marginTop: -16 },
  largest: { gap: 10 },
});
