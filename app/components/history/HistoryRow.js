import { StyleSheet, View } from 'react-native';
import { formatDate } from '../../../core/dates.js';
import { ringsOf } from '../../../core/history/rows.js';
import {
  largestWords,
  nearestWords,
  nightWords,
  withinWords,
} from '../../../core/history/words.js';
import { spokenSize } from '../../../core/units.js';
import { useTheme } from '../../context/ThemeContext';
import { useUnits } from '../../hooks/useSettings';
import { PAGE_PADDING } from '../../styles/metrics';
import { Badge } from '../shared/Badge';
import { Press } from '../shared/Press';
import { ProBadge } from '../shared/ProBadge';
import { SizeBadge } from '../shared/SizeBadge';
import { Text } from '../shared/Text';
import { Columns } from './Columns';

function spokenRing({ ringMi, inches, hasReport }, units) {
  const none = hasReport ? 'a report with no size' : 'no report';
  return `${inches === null ? none : spokenSize(inches, units)} ${withinWords(ringMi)}`;
}

function RingCell({ inches, hasReport }) {
  if (inches !== null) return <SizeBadge inches={inches} bare />;
  return (
    <>
      <Text kind="label" tone="muted" centered>
        —
      </Text>
      {hasReport && (
        <Text kind="tiny" tone="muted" centered>
          no size
        </Text>
      )}
    </>
  );
}

export const RowMarks = ({ night, preliminary }) =>
  (night || preliminary) && (
    <View style={styles.marks}>
      {night && <Badge title={night} ground="tint" ink="accentText" />}
      {preliminary && <Badge title="Preliminary" />}
    </View>
  );

/** One storm day. `locked` means that its map needs Pro. */
export function HistoryRow({ row, locked, onOpen }) {
  const { colors } = useTheme();
  const units = useUnits();
  const rings = ringsOf(row);
  const night = nightWords(row);
  const details = [largestWords(row), nearestWords(row)];
  const spoken = [
    formatDate(row.stormDay),
    night,
    rings.map((ring) => spokenRing(ring, units)).join(', '),
    ...details,
    row.preliminary && 'Preliminary',
    locked && 'Its map needs Pro',
  ];
  const lead = (
    <>
      <Text kind="row">{formatDate(row.stormDay, { short: true, year: false })}</Text>
      {locked && <ProBadge />}
    </>
  );
  return (
    <Press
      aria-label={spoken.filter(Boolean).join('. ')}
      onPress={() => onOpen(row)}
      style={[styles.row, { borderColor: colors.divider }]}
    >
      <Columns
        lead={lead}
        cells={rings.map((ring) => (
          <RingCell key={ring.ringMi} {...ring} />
        ))}
      />
      <Text kind="caption" tone="muted">
        {details.join('\n')}
      </Text>
      <RowMarks night={night} preliminary={row.preliminary} />
    </Press>
  );
}

const styles = StyleSheet.create({
  row: {
    gap: 6,
    marginTop: -StyleSheet.hairlineWidth,
    marginHorizontal: PAGE_PADDING,
    paddingVertical: 12,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
  marks: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
});
