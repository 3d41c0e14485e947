import { StyleSheet, View } from 'react-native';
import { capitalized } from '../../../core/history/dayWords.js';
import { useTheme } from '../../context/ThemeContext';
import { CloudHailIcon, RadarIcon, WindIcon } from '../../styles/icons';
import { Heading, Text } from '../shared/Text';
import { Stone } from './Stone';

const TOPIC_ICONS = { hail: CloudHailIcon, radar: RadarIcon, wind: WindIcon };

function Figure({ inches, isEstimate, word, value, unit, name }) {
  return (
    <View accessible style={styles.figure}>
      <Stone inches={inches} isEstimate={isEstimate} />
      <View style={styles.number}>
        <Text kind="hero" numberOfLines={1} style={[styles.value, isEstimate && styles.estimate]}>
          {word !== '' && <Text kind="hero" tone="muted" style={styles.small}>{`${word} `}</Text>}
          {value}
          <Text
            kind="hero"
            tone={isEstimate ? 'muted' : 'accentText'}
            style={styles.small}
          >{` ${unit}`}</Text>
        </Text>
        <Text kind="caption" tone="muted">
          {capitalized(isEstimate ? name : `${name} size`)}
        </Text>
      </View>
    </View>
  );
}

/** The answer to the question, from `answerWords`. */
export function AnswerHero({ headline, isUncertain, figure, detail, lines }) {
  const { colors } = useTheme();
  return (
    <View role="region" aria-label="Answer" aria-live="polite" style={styles.hero}>
      <Heading kind={figure ? 'body' : 'value'} tone={isUncertain ? 'caution' : 'text'} centered>
        {headline}
      </Heading>
      {figure && <Figure {...figure} />}
      {detail && (
        <Text kind="label" bold centered>
          {detail}
        </Text>
      )}
      {lines.length > 0 && (
        <View style={styles.lines}>
          {lines.map(({ topic, text }) => {
            const Icon = TOPIC_ICONS[topic];
            return (
              <View key={text} style={styles.line}>
                <Icon size={16} color={colors.accent} style={styles.icon} />
                <Text kind="label" style={styles.words}>
                  {text}
                </Text>
              </View>
            );
          })}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { alignItems: 'center', gap: 6, paddingTop: 6 },
  figure: { flexDirection: 'row', alignItems: 'center', gap: 14, maxWidth: '100%' },
  number: { flexShrink: 1 },
  value: { fontSize: 64, lineHeight: 68, letterSpacing: -2 },
  estimate: { fontSize: 52 },
  small: { fontSize: 22, lineHeight: 26, letterSpacing: 0 },
  lines: { gap: 4, maxWidth: '100%', marginTop: 2 },
  line: { flexDirection: 'row', gap: 8 },
  icon: { flexShrink: 0, marginTop: 2 },
  words: { flexShrink: 1 },
});
