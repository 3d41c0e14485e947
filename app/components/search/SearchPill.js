import { ActivityIndicator, StyleSheet, TextInput, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { useListPaste } from '../../hooks/search/useListPaste';
import { SearchIcon, XIcon } from '../../styles/icons';
import { FLOATING_SHADOW, RADIUS, TOUCH_TARGET } from '../../styles/metrics';
import { TYPE } from '../../styles/type';
import { IconButton } from '../shared/IconButton';

/**
 * A field to search in, which hands a pasted list to `onList`. `leading` replaces its magnifier, and
 * `floating` gives it a ground for use over the map. The other props are its TextInput's.
 */
export function SearchPill({
  ref,
  label,
  value,
  isActive,
  isBusy,
  floating,
  leading,
  onChangeText,
  onList,
  onClear,
  ...props
}) {
  const { colors } = useTheme();
  const pasting = useListPaste(ref, { onList, onChangeText });
  const ground = {
    backgroundColor: floating ? colors.raised : colors.card,
    borderColor: isActive ? colors.accent : 'transparent',
  };
  return (
    <View style={[styles.field, floating && FLOATING_SHADOW, ground]}>
      {/* It has no maxLength, which would cut a pasted address short without a word. */}
      <TextInput
        ref={ref}
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.muted}
        value={value}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="search"
        submitBehavior="blurAndSubmit"
        maxFontSizeMultiplier={2}
        style={[styles.input, pasting.multiline && styles.multiline, { color: colors.text }]}
        {...pasting}
        {...props}
      />
      <View style={[styles.leading, { pointerEvents: leading ? 'auto' : 'none' }]}>
        {leading || <SearchIcon size={20} color={colors.accent} />}
      </View>
      {isBusy && <ActivityIndicator aria-hidden color={colors.accent} />}
      {value !== '' && (
        <IconButton icon={XIcon} label="Clear text" tone="muted" onPress={onClear} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { flexDirection: 'row', alignItems: 'center', borderWidth: 2, borderRadius: RADIUS.pill },
  // Over the field's own padding, so that a tap on the magnifier is a tap on the field.
  leading: { position: 'absolute', left: 2, width: TOUCH_TARGET, alignItems: 'center' },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 46,
    paddingLeft: TOUCH_TARGET + 2,
    paddingVertical: 0,
    // No lineHeight: iOS sets a one-line field's text off center with one.
    fontFamily: TYPE.body.fontFamily,
    fontSize: TYPE.body.fontSize,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  // iOS sets such a field's text at its top.
  multiline: { paddingTop: 13, paddingBottom: 13 },
});
