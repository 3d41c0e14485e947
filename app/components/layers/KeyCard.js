import { ScrollView, StyleSheet, View } from 'react-native';
import { Text } from '../shared/Text';
import { LayerCard } from './LayerCard';

/**
 * A layer's name, its `entries` (`{ label, fill, stroke }`) and any `note` or `caution`. They wrap
 * or, with `isOneLine`, scroll sideways. The words of a `cover` take their place and leave the card
 * its size, since a map that made way for it would need other tiles.
 */
export function KeyCard({ title, entries = [], note, caution, cover, isOneLine }) {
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
  return (
    <LayerCard style={styles.card}>
      <View aria-hidden={Boolean(cover)} style={cover && styles.covered}>
        {isOneLine ? (
          <ScrollView
            horizontal
            tabIndex={0}
            showsHorizontalScrollIndicator={false}
            contentContainerStyle={styles.line}
          >
            {parts}
          </ScrollView>
        ) : (
          <View style={styles.wrapping}>{parts}</View>
        )}
      </View>
      {cover && (
        <Text kind="tiny" bold style={styles.cover}>
          {cover}
        </Text>
      )}
    </LayerCard>
  );
}

const styles = StyleSheet.create({
  card: { justifyContent: 'center', paddingHorizontal: 10, paddingVertical: 3 },
  covered: { opacity: 0 },
  cover: { position: 'absolute', left: 10, right: 10 },
  wrapping: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6, paddingVertical: 2 },
  line: { columnGap: 6 },
  entry: { flexDirection: 'row', alignItems: 'center', gap: 3 },
  swatch: { width: 10, height: 10, borderRadius: 3, borderWidth: 1 },
});
