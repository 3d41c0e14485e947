import { StyleSheet, View } from 'react-native';
import { formatDate } from '../../../core/dates.js';
import { LOWEST_HAIL_CONTOUR } from '../../../core/outlook.js';
import { useOutlook } from '../../hooks/layers/useOutlook';
import { Notice, retryAction } from '../shared/Notice';
import { Text } from '../shared/Text';
import { LayerCard } from './LayerCard';

const OUTLOOK_NAMES = { severe: 'Severe outlook', hail: 'Hail probability' };

const QUIET_WORDS = {
  severe: 'No thunderstorms forecast',
  hail: `Under ${LOWEST_HAIL_CONTOUR}% everywhere`,
};

/** The key to the outlook on the map, or the reason why none is drawn. */
export function OutlookLegend({ choice }) {
  const { query, current } = useOutlook(choice);
  const name = OUTLOOK_NAMES[choice.kind];
  if (!current && !query.isPending) {
    return (
      <Notice caution action={retryAction(query)}>
        {`${name} for day ${choice.day} is unavailable.`}
      </Notice>
    );
  }
  const day = current ? formatDate(current.stormDay, { short: true, year: false }) : 'loading…';
  return (
    <LayerCard style={styles.card}>
      <Text kind="caption" bold>{`${name}, ${day}`}</Text>
      {current?.areas.length === 0 && <Text kind="caption">{QUIET_WORDS[choice.kind]}</Text>}
      {current?.areas.map(({ label, fill, stroke }) => (
        <View key={label} style={styles.entry}>
          <View style={[styles.swatch, { backgroundColor: fill, borderColor: stroke }]} />
          <Text kind="caption">{label}</Text>
        </View>
      ))}
      {query.isError && (
        <Text kind="caption" tone="caution">
          Couldn't refresh
        </Text>
      )}
    </LayerCard>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 10, rowGap: 2, paddingVertical: 8 },
  entry: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  swatch: { width: 12, height: 12, borderRadius: 3, borderWidth: 1 },
});
