import { StyleSheet } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { InfoIcon } from '../../styles/icons';
import { Press } from '../shared/Press';
import { Text } from '../shared/Text';

/** The title of a standing note, which a tap opens and closes. The rest of its props are Text's. */
export function OpeningLine({ isOpen, onToggle, tone = 'muted', ...props }) {
  const { colors } = useTheme();
  return (
    <Press aria-expanded={isOpen} onPress={() => onToggle(!isOpen)} style={styles.line}>
      <Text kind="caption" tone={tone} style={styles.title} {...props} />
      <InfoIcon size={15} color={colors[tone]} />
    </Press>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: 4, maxWidth: '100%' },
  title: { flexShrink: 1 },
});
