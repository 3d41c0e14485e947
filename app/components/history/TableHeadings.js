import { StyleSheet, View } from 'react-native';
import { RINGS_MI } from '../../../core/geo.js';
import { dashWords } from '../../../core/history/words.js';
import { useTheme } from '../../context/ThemeContext';
import { useUnits } from '../../context/useSettings';
import { PAGE_PADDING } from '../../styles/metrics';
import { Heading, Text } from '../shared/Text';
import { Tip } from '../shared/Tip';
import { Columns } from './Columns';

/** How to read the table of `rows`. */
export function TableKey({ rows }) {
  const unit = useUnits() === 'metric' ? 'millimeters' : 'inches';
  return (
    <>
      <Tip name="historyDay" />
      <Text kind="caption" tone="muted">
        Largest size each day, in {unit}. {dashWords(rows)}
      </Text>
    </>
  );
}

/** Stays at the top while its year scrolls, so that no size is ever read without its ring. */
export function YearHeader({ year, hasGap }) {
  const { colors } = useTheme();
  const lead = (
    <View>
      <Heading kind="value" bold>
        {year}
      </Heading>
      {hasGap && (
        <Text kind="tiny" tone="caution">
          Some days missing
        </Text>
      )}
    </View>
  );
  const cells = RINGS_MI.map((ringMi) => (
    <Text key={ringMi} kind="caption" tone="muted" centered>
      {`within\n${ringMi} mi`}
    </Text>
  ));
  return (
    <View style={[styles.header, { backgroundColor: colors.card }]}>
      <Columns lead={lead} cells={cells} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: PAGE_PADDING, paddingVertical: 6 },
});
