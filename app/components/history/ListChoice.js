import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { radarGapWords, windGapWords } from '../../../core/history/cautions.js';
import { hailPhrase, windPhrase } from '../../../core/history/phrases.js';
import { NO_REPORT_LINE, TABLE_KEY } from '../../../core/history/words.js';
import { useSend } from '../../context/BrowsingContext';
import { InfoIcon } from '../../styles/icons';
import { Chip, Chips } from '../shared/Chip';
import { IconButton } from '../shared/IconButton';
import { Text } from '../shared/Text';

const TITLES = { hail: 'Hail days', wind: 'Wind and tornado' };
const PHRASES = { hail: hailPhrase, wind: windPhrase };

const DRAWING_KEY =
  "In the drawing, dots are hail reports, squares wind and triangles tornadoes. Pink is radar's estimate, darker for larger hail.";

/** Chooses between an Evidence's hail days and its wind days, with their key behind an (i). */
export function ListChoice({ evidence, list }) {
  const send = useSend();
  const [isKeyOpen, setKeyOpen] = useState(false);
  const caution = list === 'wind' && windGapWords(evidence);
  return (
    <View style={styles.choice}>
      <View style={styles.line}>
        <View style={styles.chips}>
          <Chips label="Storm days">
            {Object.entries(TITLES).map(([name, title]) => (
              <Chip
                key={name}
                title={title}
                selected={name === list}
                onPress={() => send('listChosen', { list: name })}
              />
            ))}
          </Chips>
        </View>
        <IconButton
          icon={InfoIcon}
          label="How to read this"
          tone="muted"
          aria-expanded={isKeyOpen}
          onPress={() => setKeyOpen(!isKeyOpen)}
          style={styles.key}
        />
      </View>
      {isKeyOpen && (
        <Text kind="caption" tone="muted">
          {[TABLE_KEY, radarGapWords(evidence), DRAWING_KEY, NO_REPORT_LINE]
            .filter(Boolean)
            .join('\n\n')}
        </Text>
      )}
      {evidence[`${list}Days`].length === 0 && (
        <Text kind="caption" tone="muted">
          {PHRASES[list](evidence[list], {}).long}.
        </Text>
      )}
      {caution && (
        <Text kind="caption" tone="caution">
          {caution}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  choice: { gap: 8 },
  line: { flexDirection: 'row', alignItems: 'center' },
  chips: { flex: 1 },
  key: { marginRight: -11 },
});
