import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { RADIUS } from '../../styles/metrics';
import { Heading, Text } from './Text';

/** Rows on one card, with hairlines between them. */
export function Group({ title, footnote, children }) {
  const { colors } = useTheme();
  const hairline = { borderTopWidth: StyleSheet.hairlineWidth, borderColor: colors.divider };
  return (
    <View style={styles.group}>
      {title && <Heading tone="muted">{title}</Heading>}
      <View style={[styles.card, { backgroundColor: colors.card }]}>
        {Children.toArray(children).map((row, index) => (
          <View key={row.key} style={index > 0 && hairline}>
            {row}
          </View>
        ))}
      </View>
      {footnote && (
        <Text kind="caption" tone="muted">
          {footnote}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: 10 },
  card: { borderRadius: RADIUS.group, overflow: 'hidden' },
});
