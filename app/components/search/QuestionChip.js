import { StyleSheet, View } from 'react-native';
import { useQuestion, useSend } from '../../context/BrowsingContext';
import { useTheme } from '../../context/ThemeContext';
import { CalendarSearchIcon, XIcon } from '../../styles/icons';
import { RADIUS } from '../../styles/metrics';
import { IconButton } from '../shared/IconButton';
import { Text } from '../shared/Text';

/** The open address's question, if it has one. */
export function QuestionChip() {
  const { colors } = useTheme();
  const send = useSend();
  const question = useQuestion();
  if (!question) return null;
  return (
    <View style={[styles.chip, { backgroundColor: colors.tint }]}>
      <CalendarSearchIcon size={18} color={colors.accentText} />
      <Text kind="label" tone="accentText" bold style={styles.label}>
        {question.label}
      </Text>
      <IconButton
        icon={XIcon}
        label="Clear the date"
        tone="accentText"
        onPress={() => send('questionAsked', { question: null })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    maxWidth: '100%',
    paddingLeft: 14,
    borderRadius: RADIUS.pill,
  },
  label: { flexShrink: 1, marginLeft: 8 },
});
