import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { rowLine } from '../../../core/history/dayWords.js';
import { windPhrase } from '../../../core/history/phrases.js';
import { NEARBY } from '../../../core/history/words.js';
import { useUnits } from '../../context/useSettings';
import { textWidth } from '../../styles/type';
import { Text } from '../shared/Text';
import { DayDate, DayRow } from './DayRow';

export const WindHeadings = () => (
  <Text kind="caption" tone="muted">
    Closest tornado and strongest gust {NEARBY}
  </Text>
);

export const WindRow = memo(function WindRow({ day, place, zone, isLocked, ...props }) {
  const options = { place, zone, units: useUnits() };
  return (
    <DayRow stormDay={day.stormDay} line={rowLine(day, 'wind', options)} {...props}>
      <View style={styles.line}>
        <View style={styles.date}>
          <DayDate stormDay={day.stormDay} isLocked={isLocked} />
        </View>
        <Text kind="label" style={styles.words}>
          {windPhrase(day.wind, options).lines.join('\n')}
        </Text>
      </View>
    </DayRow>
  );
});

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap' },
  date: { width: textWidth(108) },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: textWidth(180) },
});
