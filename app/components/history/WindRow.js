import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { windLines, windRowLine } from '../../../core/history/dayWords.js';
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

export const WindRow = memo(function WindRow({ day, history, isLocked, ...props }) {
  const units = useUnits();
  return (
    <DayRow stormDay={day.stormDay} line={windRowLine(day, history.zone)} {...props}>
      <View style={styles.line}>
        <View style={styles.date}>
          <DayDate stormDay={day.stormDay} isLocked={isLocked} />
        </View>
        <Text kind="label" style={styles.words}>
          {windLines(day.wind, units).join('\n')}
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
