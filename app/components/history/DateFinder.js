import { useState } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { LONGEST_TYPED_DATE } from '../../../core/history/typedDate.js';
import { CalendarSearchIcon, XIcon } from '../../styles/icons';
import { Field } from '../shared/Field';
import { IconButton } from '../shared/IconButton';
import { Notice } from '../shared/Notice';
import { Text } from '../shared/Text';

/** `found` is the answer for the typed date, and `fault` why the text is not one. */
export function DateFinder({ ref, text, found, fault, onChange, onFocus }) {
  const [isTyping, setTyping] = useState(false);
  const answer = found?.sentences.join(' ');

  function begin() {
    setTyping(true);
    onFocus();
  }

  function submit() {
    if (answer) AccessibilityInfo.announceForAccessibility(answer);
  }

  return (
    <View style={styles.finder}>
      <View>
        <Field
          ref={ref}
          label="Find a date"
          placeholder="Date of loss, like 6/13/2018"
          value={text}
          maxLength={LONGEST_TYPED_DATE}
          returnKeyType="search"
          autoComplete="off"
          onChangeText={onChange}
          onFocus={begin}
          onBlur={() => setTyping(false)}
          onSubmitEditing={submit}
        />
        {text !== '' && (
          <IconButton
            icon={XIcon}
            label="Clear the date"
            tone="muted"
            style={styles.clear}
            onPress={() => onChange('')}
          />
        )}
      </View>
      {fault && (
        // Half a date is no mistake, so it turns red only once the typing ends.
        <Text
          kind="caption"
          tone={isTyping ? 'muted' : 'danger'}
          role={isTyping ? undefined : 'alert'}
        >
          {fault}
        </Text>
      )}
      <View aria-live="polite">
        {found && (
          <Notice caution={!found.isCovered} icon={CalendarSearchIcon}>
            {answer}
          </Notice>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  finder: { gap: 8 },
  clear: { position: 'absolute', right: 4, bottom: 3 },
});
