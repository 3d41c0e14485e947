import { StyleSheet, View } from 'react-native';
import { radarGapWords, windGapWords } from '../../../core/history/answerCautions.js';
import { useSend } from '../../context/BrowsingContext';
import { Chip, Chips } from '../shared/Chip';
import { Text } from '../shared/Text';

const HAIL_KEY = 'A dash means no report. Radar is an estimate at the pin.';

// With a question, what radar lacks is a line of the answer.
const hailKeyOf = (answer) =>
  [answer.hailDays.length > 0 && HAIL_KEY, answer.kind === 'latest' && radarGapWords(answer)]
    .filter(Boolean)
    .join(' ') || null;

/** Chooses between an Answer's hail days and its wind days, and says how to read the chosen ones. */
export function ListChoice({ answer, list }) {
  const send = useSend();
  const countOf = (days, { extent }) =>
    days.length === 0 && extent === 'none' ? 'n/a' : days.length;
  const titles = {
    hail: `Hail ${countOf(answer.hailDays, answer.cover.hail)}`,
    wind: `Wind and tornado ${countOf(answer.windDays, answer.cover.wind)}`,
  };
  const key = list === 'wind' ? windGapWords(answer) : hailKeyOf(answer);
  return (
    <View style={styles.choice}>
      <Chips label="Storm days">
        {Object.entries(titles).map(([name, title]) => (
          <Chip
            key={name}
            title={title}
            selected={name === list}
            onPress={() => send('listChosen', { list: name })}
          />
        ))}
      </Chips>
      {key && (
        <Text kind="caption" tone={list === 'wind' ? 'caution' : 'muted'}>
          {key}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ choice: { gap: 8 } });
