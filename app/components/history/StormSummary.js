import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { commentText } from '../../../core/map/reportPins.js';
import { Button } from '../shared/Button';
import { Heading, Text } from '../shared/Text';

const FOLDED = { overCharacters: 220, lines: 3 };

/** What the weather service wrote of a date's storms, folded when it is long. */
export function StormSummary({ summaries }) {
  const [isOpen, setOpen] = useState(false);
  const words = summaries.map(commentText).join('\n\n');
  const isLong = words.length > FOLDED.overCharacters;
  return (
    <View style={styles.summary}>
      <Heading kind="label" tone="muted">
        The weather service's summary
      </Heading>
      <Text
        kind="label"
        selectable={isOpen || !isLong}
        numberOfLines={isLong && !isOpen ? FOLDED.lines : undefined}
      >
        {words}
      </Text>
      {isLong && (
        <Button
          title={isOpen ? 'Show less' : 'Read all'}
          look="plain"
          small
          aria-expanded={isOpen}
          onPress={() => setOpen(!isOpen)}
          style={styles.fold}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: 4, paddingTop: 4 },
  fold: { alignSelf: 'flex-start', marginVertical: -10, paddingHorizontal: 0 },
});
