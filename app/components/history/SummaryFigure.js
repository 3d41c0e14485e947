import { StyleSheet, View } from 'react-native';
import { briefOf } from '../../../core/history/brief.js';
import { evidenceOfSummary } from '../../../core/history/summary.js';
import { useUnits } from '../../context/useSettings';
import { SizeBadge } from '../shared/SizeBadge';
import { Text } from '../shared/Text';
import { EstimateBadge } from './EstimateBadge';

/** A Summary as the figure of a row. The list gives `now`, so that its rows share one clock. */
export function SummaryFigure({ summary, place, now, asOf }) {
  const units = useUnits();
  const { hail, radar, lead, detail, caution } = briefOf(evidenceOfSummary(summary, now), {
    place,
    units,
    asOf,
  });
  return (
    <View style={styles.figure}>
      {hail.inches ? (
        <SizeBadge inches={hail.inches} />
      ) : (
        <Text kind="caption" bold>
          {lead}
        </Text>
      )}
      {radar.inches !== null && (
        <EstimateBadge inches={radar.inches} role="img" aria-label={radar.long}>
          {radar.signed}
        </EstimateBadge>
      )}
      {detail !== '' && (
        <Text kind="caption" tone="muted" style={styles.words}>
          {detail}
        </Text>
      )}
      {caution !== '' && (
        <Text kind="caption" tone="caution" style={styles.words}>
          {caution}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  figure: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6, rowGap: 2 },
  words: { flexShrink: 1 },
});
