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
import { useUnits } from '../../context/useSettings';
import { PAGE_PADDING } from '../../styles/metrics';
import { Badge } from '../shared/Badge';
import { Press } from '../shared/Press';
import { ProBadge } from '../shared/ProBadge';
import { SizeBadge } from '../shared/SizeBadge';
import { Text } from '../shared/Text';
import { Columns } from './Columns';

const Dash = ({ hasReport }) => (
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

/** A screen reader gets the unit and the ring, which the eye takes from the heading. */
function RingCell({ ringMi, inches, hasReport }) {
  const units = useUnits();
  const none = hasReport ? 'a report with no size' : 'no report';
  const spoken = `${inches === null ? none : spokenSize(inches, units)} ${withinWords(ringMi)}`;
  return (
    <View role="img" aria-label={spoken}>
      {inches === null ? <Dash hasReport={hasReport} /> : <SizeBadge inches={inches} bare />}
    </View>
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
  const lead = (
    <>
      <Text kind="row" aria-label={formatDate(row.stormDay)}>
        {formatDate(row.stormDay, { short: true, year: false })}
      </Text>
      {locked && <ProBadge />}
    </>
  );
  return (
    <Press onPress={() => onOpen(row)} style={[styles.row, { borderColor: colors.divider }]}>
      <Columns
        lead={lead}
        cells={ringsOf(row).map((ring) => (
          <RingCell key={ring.ringMi} {...ring} />
        ))}
      />
      <Text kind="caption" tone="muted">
        {`${largestWords(row)}\n${nearestWords(row)}`}
      </Text>
      <RowMarks night={nightWords(row)} preliminary={row.preliminary} />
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
