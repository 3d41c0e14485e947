import { StyleSheet, View } from 'react-native';
import { Text } from './Text';

/** A small line, an upper-case place, and one large figure with its unit in the accent. */
export function Hero({ overline, place, figure, unit, caption }) {
  return (
    <View style={styles.hero}>
      {overline && (
        <Text kind="label" tone="muted" centered>
          {overline}
        </Text>
      )}
      {place && (
        <Text kind="heading" centered style={styles.place}>
          {place}
        </Text>
      )}
      <Text kind="hero" centered numberOfLines={1} adjustsFontSizeToFit>
        {figure}
        <Text kind="hero" tone="accent" style={styles.unit}>
          {unit}
        </Text>
      </Text>
      {caption && <Text centered>{caption}</Text>}
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { gap: 2, paddingVertical: 8 },
  place: { textTransform: 'uppercase', letterSpacing: 0.5 },
  unit: { fontSize: 40, letterSpacing: 0 },
});
