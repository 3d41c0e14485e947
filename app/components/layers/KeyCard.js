import { ScrollView, StyleSheet, View } from 'react-native';
import { Text } from '../shared/Text';
import { LayerCard } from './LayerCard';

/**
 * A layer's name, its `entries` (`{ label, fill, stroke }`) and any `note` or `caution`. They wrap
 * or, with `isOneLine`, scroll sideways.
 */
export function KeyCard({ title, entries = [], note, caution, isOneLine }) {
  const parts = (
    <>
      <Text kind="tiny" bold>
        {title}
      </Text>
      {caution && (
        <Text kind="tiny" tone="caution">
          {caution}
        </Text>
      )}
      {entries.map(({ label, fill, stroke = fill }) => (
        <View key={label} style={styles.entry}>
          <View style={[styles.swatch, { backgroundColor: fill, borderColor: stroke }]} />
          <Text kind="tiny">{label}</Text>
        </View>
      ))}
      {note && <Text kind="tiny">{note}</Text>}
    </>
  );
  if (!isOneLine) return <LayerCard style={[styles.card, styles.wrapping]}>{parts}</LayerCard>;
  return (
    <LayerCard style={styles.card}>
      <ScrollView
        horizontal
        tabIndex={0}
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.line}
      >
        {parts}
      </ScrollView>
    </LayerCard>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: 10, paddingVertical: 3 },
  wrapping: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6, paddingVertical: 5 },
  line: { columnGap: 6 },
  entry: { flexDirection: 'row', alignItems: 'center', gap: 3 },
  swatch: { width: 10, height: 10, borderRadius: 3, borderWidth: 1 },
});
