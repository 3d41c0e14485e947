import { StyleSheet, View } from 'react-native';
import { useSend } from '../../../context/BrowsingContext';
import { useTheme } from '../../../context/ThemeContext';
import { PAGE_PADDING, RADIUS } from '../../../styles/metrics';
import { Chip } from '../../shared/Chip';

/** Chooses between the whole of a town or ZIP and the table for its center. */
export function AreaTabs({ isArea }) {
  const { colors } = useTheme();
  const send = useSend();
  const tab = (title, list, selected) => (
    <Chip
      title={title}
      selected={selected}
      onPress={() => send('listChosen', { list })}
      style={styles.tab}
    />
  );
  return (
    <View
      role="radiogroup"
      aria-label="Whole area or its center"
      style={[styles.tabs, { backgroundColor: colors.card }]}
    >
      {tab('Storms in this area', 'area', isArea)}
      {tab('Center only', 'hail', !isArea)}
    </View>
  );
}

const styles = StyleSheet.create({
  tabs: {
    flexDirection: 'row',
    marginHorizontal: PAGE_PADDING,
    marginBottom: 4,
    borderRadius: RADIUS.pill,
  },
  tab: { flexGrow: 1, flexShrink: 1, paddingHorizontal: 12 },
});
