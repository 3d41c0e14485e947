import { LinearGradient } from 'expo-linear-gradient';
import { Platform, StyleSheet, View } from 'react-native';
import { sizeStep } from '../../../core/hailSizes.js';
import { capitalized } from '../../../core/history/dayWords.js';
import { useTheme } from '../../context/ThemeContext';
import { useLayout } from '../../context/useLayout';
import { SIZE_COLORS } from '../../styles/colors';
import { textWidth } from '../../styles/type';
import { Text } from '../shared/Text';

// "about 1.4 in" must fit half of the card.
const NARROW_PHONE = 375;
const FULL_BAR_IN = 3;

function Value({ parts, short, hasFigure }) {
  const type = useLayout().paneWidth < NARROW_PHONE ? narrowType : usualType;
  if (!parts) {
    return (
      <Text kind="hero" tone="muted" style={[type.absent, hasFigure && type.beside]}>
        {capitalized(short)}
      </Text>
    );
  }
  return (
    <Text kind="hero" style={type.value}>
      {parts.word && <Text kind="hero" tone="muted" style={type.word}>{`${parts.word} `}</Text>}
      {parts.value}
      <Text kind="hero" tone="accentText" style={type.unit}>{` ${parts.unit}`}</Text>
    </Text>
  );
}

/** A size as a length and a color. An estimate's is hollow, as its badge is. */
function SizeBar({ inches, isEstimate }) {
  const color = inches ? SIZE_COLORS[sizeStep(inches)].ground : 'transparent';
  const width = `${Math.min(inches / FULL_BAR_IN, 1) * 100}%`;
  return (
    <View
      style={[styles.bar, { width, borderColor: color }, !isEstimate && { backgroundColor: color }]}
    />
  );
}

const Figure = ({ phrase, isEstimate, hasFigure }) => (
  <View accessible style={styles.figure}>
    <Text kind="caption" tone="muted">
      {phrase.label}
    </Text>
    <Value {...phrase} hasFigure={hasFigure} />
    {hasFigure && <SizeBar inches={phrase.inches} isEstimate={isEstimate} />}
    <View style={styles.under}>
      {phrase.where && (
        <Text kind="caption" bold={Boolean(phrase.inches)} tone={phrase.inches ? 'text' : 'muted'}>
          {phrase.where}
        </Text>
      )}
      {Boolean(phrase.note) && (
        <Text kind="caption" tone="muted" style={styles.note}>
          {phrase.note}
        </Text>
      )}
    </View>
  </View>
);

/** A reported size and radar's estimate, each a Phrase, side by side and equally large. */
export function Figures({ hail, radar }) {
  const { colors } = useTheme();
  const fading = [`${colors.muted}00`, `${colors.muted}88`, `${colors.muted}00`];
  const hasFigure = Boolean(hail.inches || radar.inches);
  return (
    <View style={styles.pair}>
      <Figure phrase={hail} hasFigure={hasFigure} />
      <LinearGradient colors={fading} style={styles.divider} />
      <Figure phrase={radar} hasFigure={hasFigure} isEstimate />
    </View>
  );
}

// A phone gives a whole line the height of one span in it, where a browser makes room for each.
const innerLine = (height) => (Platform.OS === 'web' ? 0 : height);

const typeOf = (figure, word, unit, absent) =>
  StyleSheet.create({
    value: { fontSize: figure, lineHeight: figure + 6, letterSpacing: -1.5 },
    word: { fontSize: textWidth(word), lineHeight: innerLine(figure + 6), letterSpacing: 0 },
    unit: { fontSize: textWidth(unit), lineHeight: innerLine(figure + 6), letterSpacing: 0 },
    absent: {
      fontSize: textWidth(absent),
      lineHeight: textWidth(26),
      letterSpacing: -0.4,
      paddingVertical: 3,
    },
    // Down to the other figure's baseline.
    beside: { paddingTop: figure - 23 },
  });
const [usualType, narrowType] = [typeOf(46, 14, 17, 22), typeOf(35, 12, 14, 18)];

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
  figure: { flexGrow: 1, flexShrink: 1, flexBasis: textWidth(110) },
  under: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
  note: { flexShrink: 1 },
  divider: { width: 1 },
  bar: { height: 8, marginBottom: 6, borderWidth: 2, borderRadius: 4 },
});
