import { StyleSheet, TextInput, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { RADIUS } from '../../styles/metrics';
import { TYPE } from '../../styles/type';
import { Text } from './Text';

/** A labelled text field with its error under it. `input` replaces TextInput, as in a sheet. */
export function Field({ label, error, input: Input = TextInput, style, inputStyle, ...props }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.field, style]}>
      <Text kind="label" tone="muted">
        {label}
      </Text>
      <Input
        aria-label={label}
        autoCorrect={false}
        maxFontSizeMultiplier={2}
        placeholderTextColor={colors.muted}
        style={[
          TYPE.body,
          styles.input,
          { color: colors.text, backgroundColor: colors.card },
          inputStyle,
        ]}
        {...props}
      />
      {error ? (
        <Text kind="caption" tone="danger" role="alert">
          {error}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  input: { minHeight: 50, paddingHorizontal: 14, borderRadius: RADIUS.group },
});
