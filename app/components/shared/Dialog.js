import { Modal, StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { KeyboardAvoidingView } from '../../services/keyboard';
import { RADIUS } from '../../styles/metrics';
import { Button } from './Button';
import { Heading, Text } from './Text';

/** A question over the screen, shown while mounted. `confirm` holds a Button's props. */
export function Dialog({ title, message, confirm, onCancel, children }) {
  const { colors } = useTheme();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onCancel}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.scrim, { backgroundColor: colors.scrim }]}
      >
        <View
          style={[styles.dialog, { backgroundColor: colors.page, borderColor: colors.divider }]}
        >
          <Heading kind="value">{title}</Heading>
          {message && <Text tone="muted">{message}</Text>}
          {children}
          <View style={styles.buttons}>
            <Button title="Cancel" look="plain" onPress={onCancel} />
            <Button {...confirm} />
          </View>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  dialog: {
    width: '90%',
    maxWidth: 400,
    gap: 14,
    padding: 22,
    borderWidth: 1,
    borderRadius: RADIUS.card,
  },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', gap: 8 },
});
