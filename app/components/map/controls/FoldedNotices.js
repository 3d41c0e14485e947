import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useTheme } from '../../../context/ThemeContext';
import { CircleAlertIcon, InfoIcon } from '../../../styles/icons';
import { Notice } from '../../shared/Notice';
import { Sheet } from '../../shared/Sheet';
import { Text } from '../../shared/Text';
import { Pill } from './Pill';

/** The first notice in brief, as a button that opens them all. */
export function FoldedNotices({ notices }) {
  const { colors } = useTheme();
  const [isOpen, setOpen] = useState(false);
  const [{ brief, caution }, ...others] = notices;
  const Icon = caution ? CircleAlertIcon : InfoIcon;
  const closingFirst = (action) => ({
    ...action,
    onPress() {
      setOpen(false);
      action.onPress();
    },
  });
  return (
    <>
      <Pill
        aria-live="polite"
        accessibilityHint="Opens the details"
        onPress={() => setOpen(true)}
        style={[styles.pill, caution && { backgroundColor: colors.cautionGround }]}
      >
        <Icon size={18} color={caution ? colors.caution : colors.muted} />
        <Text kind="caption" tone={caution ? 'caution' : 'text'} style={styles.words}>
          {others.length > 0 ? `${brief} (+${others.length})` : brief}
        </Text>
      </Pill>
      {isOpen && (
        <Sheet title="About this map" onClose={() => setOpen(false)}>
          {notices.map(({ kind, text, action, ...notice }) => (
            <Notice key={kind} {...notice} action={action && closingFirst(action)}>
              {text}
            </Notice>
          ))}
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  pill: { gap: 6 },
  words: { flexShrink: 1 },
});
