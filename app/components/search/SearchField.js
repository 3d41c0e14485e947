import { ActivityIndicator, StyleSheet, TextInput, View } from 'react-native';
import { useIsDoing } from '../../context/BrowsingContext';
import { useTheme } from '../../context/ThemeContext';
import { ChevronLeftIcon, SearchIcon, XIcon } from '../../styles/icons';
import { FLOATING_SHADOW, RADIUS, TOUCH_TARGET } from '../../styles/metrics';
import { TYPE } from '../../styles/type';
import { IconButton } from '../shared/IconButton';

const LABEL = 'Address, city or ZIP';

/** `box` comes from useSearchBox. `floating` gives the field a ground for use over the map. */
export function SearchField({ ref, box, floating }) {
  const { colors } = useTheme();
  const isSearching = useIsDoing('searching');
  const ground = {
    backgroundColor: floating ? colors.raised : colors.card,
    borderColor: isSearching ? colors.accent : 'transparent',
  };
  return (
    <View style={[styles.field, floating && FLOATING_SHADOW, ground]}>
      {/* It has no maxLength, which would cut a pasted address short without a word. */}
      <TextInput
        ref={ref}
        role="searchbox"
        aria-label={LABEL}
        placeholder={LABEL}
        placeholderTextColor={colors.muted}
        value={box.text}
        // The field is made anew when the window crosses the two-pane width.
        autoFocus={isSearching}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="search"
        // The keyboard stays until something is chosen. A browser knows only the older of the two.
        submitBehavior="submit"
        blurOnSubmit={false}
        maxFontSizeMultiplier={2}
        onFocus={box.open}
        onChangeText={box.type}
        onKeyPress={box.pressKey}
        onSubmitEditing={box.submit}
        style={[styles.input, { color: colors.text }]}
      />
      <View style={[styles.leading, { pointerEvents: isSearching ? 'auto' : 'none' }]}>
        {isSearching ? (
          <IconButton icon={ChevronLeftIcon} label="Close search" onPress={box.close} />
        ) : (
          <SearchIcon size={20} color={colors.accent} />
        )}
      </View>
      {box.search.status === 'loading' && <ActivityIndicator aria-hidden color={colors.accent} />}
      {box.text !== '' && (
        <IconButton icon={XIcon} label="Clear text" tone="muted" onPress={() => box.fill('')} />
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
});
