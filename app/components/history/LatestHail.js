import { StyleSheet, View } from 'react-native';
import { formatDate } from '../../../core/dates.js';
import { useRecord } from '../../context/useRecord';
import { useSampleMode } from '../../hooks/shared/useSampleMode';
import { findSavedEntry, savedIndexRecord } from '../../services/savedHistories';
import { SizeBadge } from '../shared/SizeBadge';
import { Text } from '../shared/Text';

/** The latest hail in the saved history of `place`, with its ring; nothing if there is none. */
export function LatestHail({ place }) {
  const { value: index } = useRecord(savedIndexRecord);
  const latest = findSavedEntry(index, place, useSampleMode())?.latest;
  if (!latest) return null;
  const day = formatDate(latest.stormDay, { short: true });
  return (
    <View style={styles.latest}>
      {latest.inches !== null && <SizeBadge inches={latest.inches} />}
      <Text kind="caption" tone="muted" style={styles.words}>
        within {latest.ringMi} mi, {day}
        {latest.preliminary && ', preliminary'}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  latest: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6 },
  words: { flexShrink: 1 },
});
