import { useRef, useState } from 'react';
import { ScrollView, StyleSheet, TextInput, View } from 'react-native';
import { deviceDateOf } from '../../../core/dates.js';
import { dateAtPin } from '../../../core/history/evidence.js';
import { readQuestion, usualQuestions } from '../../../core/history/question.js';
import { questionWords } from '../../../core/history/words.js';
import { useTheme } from '../../context/ThemeContext';
import { useClock } from '../../context/useClock';
import { CalendarSearchIcon, XIcon } from '../../styles/icons';
import { RADIUS, TOUCH_TARGET } from '../../styles/metrics';
import { TYPE } from '../../styles/type';
import { Chip } from '../shared/Chip';
import { IconButton } from '../shared/IconButton';
import { Text } from '../shared/Text';

/**
 * Takes a question, typed or tapped, and shows what was read. "Today" goes by the clock of `zone`
 * or, with none, the device's. The children stand beside it.
 */
export function QuestionField({ question, zone = null, onAsk, children }) {
  const { colors } = useTheme();
  const today = useClock((now) => (zone ? dateAtPin(now, zone) : deviceDateOf(now)));
  const input = useRef(null);
  const [isFocused, setFocused] = useState(false);
  // What is under the field outlasts the focus, which a browser takes away before a tap lands.
  const [offeredFor, setOfferedFor] = useState(undefined);
  const [typed, setTyped] = useState(null);
  const draft = typed && typed.question?.label === question?.label ? typed : null;
  const text = draft?.text ?? question?.label ?? '';

  function type(words) {
    const read = { question: null, ...readQuestion(words, today, zone) };
    setTyped({ ...read, text: words });
    onAsk(read.question);
  }

  function ask(chosen) {
    setTyped(null);
    setOfferedFor(undefined);
    input.current.blur();
    onAsk(chosen);
  }

  function focus() {
    setFocused(true);
    setOfferedFor(question);
  }

  function blur() {
    setFocused(false);
    setTyped((was) => (was?.question ? { ...was, text: was.question.label } : was));
  }

  function submit() {
    setOfferedFor(undefined);
    if (!draft?.fault) setTyped(null);
  }

  const isOffering = offeredFor === question && !draft?.fault;
  const reading = draft?.question && !isOffering && `Read as ${questionWords(draft.question)}`;
  const hint = draft?.fault ?? reading;
  // Half a date is no mistake, so it turns red only once the typing ends.
  const isRefused = Boolean(draft?.fault) && !isFocused;
  const isResting = Boolean(question) && !isFocused;
  const ink = question ? colors.accentText : colors.text;
  const ground = {
    backgroundColor: question ? colors.tint : colors.card,
    borderColor: isFocused ? colors.accent : 'transparent',
  };
  return (
    <View style={styles.control}>
      <View style={styles.line}>
        <View style={[styles.field, ground]}>
          <View style={styles.icon}>
            <CalendarSearchIcon size={20} color={colors.accent} />
          </View>
          <View style={styles.entry}>
            <TextInput
              ref={input}
              aria-label="Date or period"
              placeholder={isFocused ? '6/13/2018, June 2018, 2018–2020' : 'Date of loss or period'}
              placeholderTextColor={colors.muted}
              value={text}
              autoComplete="off"
              autoCorrect={false}
              enterKeyHint="done"
              selectTextOnFocus
              maxFontSizeMultiplier={2}
              onChangeText={type}
              onFocus={focus}
              onBlur={blur}
              onSubmitEditing={submit}
              style={[styles.input, { color: ink }, isResting && StyleSheet.absoluteFill]}
            />
            {/* A one-line input would cut a long period short, so a label that can wrap covers it. */}
            {isResting && (
              <View aria-hidden style={[styles.cover, { backgroundColor: colors.tint }]}>
                <Text tone="accentText">{question.label}</Text>
              </View>
            )}
          </View>
          {text !== '' && (
            <IconButton
              icon={XIcon}
              label="Clear the date"
              tone="muted"
              onPress={() => ask(null)}
            />
          )}
        </View>
        {children}
      </View>
      {Boolean(hint) && (
        <View style={styles.hint}>
          <Text
            kind="caption"
            tone={isRefused ? 'danger' : 'muted'}
            role={isRefused ? 'alert' : undefined}
            aria-live="polite"
          >
            {hint}
          </Text>
        </View>
      )}
      {isOffering && (
        <ScrollView
          horizontal
          role="radiogroup"
          aria-label="Periods"
          keyboardShouldPersistTaps="handled"
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={styles.offers}
        >
          {usualQuestions(today).map((usual) => (
            <Chip
              key={usual.label}
              title={usual.label}
              selected={usual.label === question?.label}
              onPress={() => ask(usual)}
            />
          ))}
        </ScrollView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  control: { gap: 8 },
  line: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  field: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 2,
    borderRadius: RADIUS.card,
  },
  // As tall as the offers, so that the answer stays still while the user types.
  hint: { minHeight: TOUCH_TARGET, justifyContent: 'center', paddingHorizontal: 16 },
  offers: { gap: 6 },
  icon: { position: 'absolute', width: TOUCH_TARGET, alignItems: 'center', pointerEvents: 'none' },
  entry: { flex: 1 },
  cover: {
    justifyContent: 'center',
    minHeight: TOUCH_TARGET,
    marginLeft: TOUCH_TARGET,
    pointerEvents: 'none',
  },
  input: {
    minHeight: TOUCH_TARGET,
    paddingLeft: TOUCH_TARGET,
    paddingVertical: 0,
    // No lineHeight: iOS sets a one-line field's text off center with one.
    fontFamily: TYPE.body.fontFamily,
    fontSize: TYPE.body.fontSize,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
