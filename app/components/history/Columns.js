import { StyleSheet, View } from 'react-native';
import { textWidth } from '../../styles/type';

/** A line of the table: `lead`, then a cell for each ring. Under large text the cells go below. */
export const Columns = ({ lead, cells }) => (
  <View style={styles.line}>
    <View style={styles.lead}>{lead}</View>
    <View style={styles.cells}>
      {cells.map((cell, index) => (
        <View key={index} style={styles.cell}>
          {cell}
        </View>
      ))}
    </View>
  </View>
);

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', rowGap: 4 },
  lead: {
    flexGrow: 1,
    flexBasis: textWidth(104),
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 6,
  },
  cells: { flexDirection: 'row', gap: 6, width: textWidth(174), maxWidth: '100%' },
  cell: { flex: 1 },
});
