import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { textWidth } from '../../styles/type';

/**
 * A line of the hail table: `lead`, radar's cell, and past a rule a cell for each ring. Under large
 * text the cells go below.
 */
export function Columns({ lead, radar, rings }) {
  const { colors } = useTheme();
  return (
    <View style={styles.line}>
      <View style={styles.lead}>{lead}</View>
      <View style={styles.cells}>
        <View style={[styles.cell, styles.radar, { borderColor: colors.divider }]}>{radar}</View>
        {rings.map((ring, index) => (
          <View key={index} style={styles.cell}>
            {ring}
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
  radar: { marginRight: 2, paddingRight: 5, borderRightWidth: 1 },
});
