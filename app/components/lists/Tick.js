import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { CheckIcon } from '../../styles/icons';

/** The mark of a checkbox or, if `round`, of a radio button. */
export function Tick({ isOn, round }) {
  const { colors } = useTheme();
  const paint = isOn
    ? { backgroundColor: colors.accentText, borderColor: colors.accentText }
    : { borderColor: colors.muted };
  return (
    <View style={[styles.tick, paint, { borderRadius: round ? 12 : 7 }]}>
      {isOn && <CheckIcon size={16} strokeWidth={3} color={colors.onAccent} />}
    </View>
  );
}

const styles = StyleSheet.create({
  tick: { width: 24, height: 24, alignItems: 'center', justifyContent: 'center', borderWidth: 2 },
});
