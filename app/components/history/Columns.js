import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { textWidth } from '../../styles/type';

/**
 * A line of a hail table: `lead`, the `first` cell, and the `rest` past a rule, which keeps reports
 * and radar apart. Under large text the cells go below.
 */
export function Columns({ lead, first, rest }) {
  const { colors } = useTheme();
  return (
    <View style={styles.line}>
      <View style={styles.lead}>{lead}</View>
      <View style={styles.cells}>
        <View style={[styles.cell, styles.first, { borderColor: colors.divider }]}>{first}</View>
        {rest.map((cell, index) => (
          <View key={index} style={styles.cell}>
            {cell}
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', rowGap: 4 },
  lead: { flexGrow: 1, flexBasis: textWidth(100) },
  cells: { flexGrow: 1, flexShrink: 1, flexBasis: textWidth(188), flexDirection: 'row', gap: 3 },
  cell: { flex: 1, justifyContent: 'center' },
  first: { marginRight: 2, paddingRight: 5, borderRightWidth: 1 },
});
