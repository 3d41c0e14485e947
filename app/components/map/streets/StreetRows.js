import { memo, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { numbersWords } from '../../../../core/area/streetWords.js';
import { joined } from '../../../../core/history/dayWords.js';
import {
  estimateFigure,
  estimateParts,
  estimateWords,
} from '../../../../core/history/radarWords.js';
import { useTheme } from '../../../context/ThemeContext';
import { useUnits } from '../../../context/useSettings';
import { useStartRow } from '../../../hooks/history/useStartRow';
import { PAGE_PADDING } from '../../../styles/metrics';
import { EstimateBadge } from '../../history/EstimateBadge';
import { Press } from '../../shared/Press';
import { Text } from '../../shared/Text';

const ROWS_A_STEP = 25;
const LOOK_AHEAD_PX = 600;

const StreetRow = memo(function StreetRow({ street, showsZip, wasChosen, onChoose, onLayout }) {
  const { colors } = useTheme();
  const units = useUnits();
  const { name, zip, inches } = street;
  return (
    <Press
      haptic
      onPress={() => onChoose(street)}
      onLayout={onLayout}
      style={[
        styles.row,
        { borderColor: colors.divider },
        wasChosen && { backgroundColor: colors.tint },
      ]}
    >
      <View style={styles.words}>
        <Text kind="label" bold>
          {name}
        </Text>
        <Text kind="caption" tone="muted">
          {joined(numbersWords(street), showsZip && zip)}
        </Text>
      </View>
      <EstimateBadge inches={inches} role="img" aria-label={estimateWords(inches, units)}>
        {estimateFigure(inches, units)} {estimateParts(inches, units).unit}
      </EstimateBadge>
    </Press>
  );
});

/**
 * The children, a StreetDay's streets and the `foot`. Rows are added as the list is scrolled, since
 * a city has thousands. It opens on `lastStreet`, which the user is back from.
 */
export function StreetRows({ day: { streets, zips }, lastStreet, foot, onChoose, children }) {
  const { scroller, onStartLayout } = useStartRow(0);
  const start = streets.findIndex(
    ({ name, zip }) => name === lastStreet?.name && zip === lastStreet.zip,
  );
  const [count, setCount] = useState(start + ROWS_A_STEP);

  function growNearEnd({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) {
    const below = contentSize.height - contentOffset.y - layoutMeasurement.height;
    if (below < LOOK_AHEAD_PX && count < streets.length) setCount(count + ROWS_A_STEP);
  }

  return (
    <ScrollView ref={scroller} testID="streets" scrollEventThrottle={100} onScroll={growNearEnd}>
      {children}
      {streets.slice(0, count).map((street, index) => (
        <StreetRow
          key={`${street.zip} ${street.name}`}
          street={street}
          showsZip={zips.length > 1}
          wasChosen={index === start}
          onChoose={onChoose}
          onLayout={index === start ? onStartLayout : undefined}
        />
      ))}
      {count >= streets.length && foot}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: PAGE_PADDING,
    paddingVertical: 5,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
  words: { flex: 1 },
});
