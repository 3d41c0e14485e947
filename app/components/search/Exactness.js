import { StyleSheet, View } from 'react-native';
import { exactnessOf } from '../../../core/place.js';
import { useTheme } from '../../context/ThemeContext';
import { useUnits } from '../../context/useSettings';
import { usePinMove } from '../../hooks/search/usePinMove';
import { MoveIcon } from '../../styles/icons';
import { RADIUS } from '../../styles/metrics';
import { Press } from '../shared/Press';
import { Text } from '../shared/Text';

/** How exact the pin is, beside the way to make it more so. */
export function Exactness({ address }) {
  const { place } = address;
  const { colors } = useTheme();
  const { start } = usePinMove(address);
  // With an address, why it stands in is said above, beside what to do about it.
  const { title, detail } = exactnessOf(
    place.address ? { ...place, standIn: false } : place,
    useUnits(),
  );
  return (
    <View style={styles.row}>
      <Text kind="caption" tone="muted" style={styles.words}>
        <Text kind="caption" tone={place.origin?.standIn ? 'caution' : 'text'} bold>
          {title}.
        </Text>{' '}
        {detail}
      </Text>
      <Press onPress={start} style={[styles.move, { backgroundColor: colors.tint }]}>
        <MoveIcon size={18} color={colors.accentText} />
        <Text kind="caption" tone="accentText" bold centered>
          Move pin
        </Text>
      </Press>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  words: { flex: 1 },
  move: { alignItems: 'center', gap: 2, maxWidth: '30%', padding: 8, borderRadius: RADIUS.group },
});
