import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from '../../context/ThemeContext';

const RADIUS = 92;
const THICKNESS = 14;
const CENTRE = RADIUS + THICKNESS / 2;

function arcTo(percent) {
  const angle = (Math.PI * percent) / 100;
  const end = [CENTRE - RADIUS * Math.cos(angle), CENTRE - RADIUS * Math.sin(angle)];
  return `M ${CENTRE - RADIUS} ${CENTRE} A ${RADIUS} ${RADIUS} 0 0 1 ${end.join(' ')}`;
}

/** A half ring from 0 to 100%, around an icon. With no `percent` it is an empty track. */
export function GaugeArc({ percent, icon: Icon }) {
  const { colors } = useTheme();
  const line = { fill: 'none', strokeWidth: THICKNESS, strokeLinecap: 'round' };
  const isKnown = percent !== undefined;
  return (
    <View aria-hidden style={styles.gauge}>
      <Svg width={2 * CENTRE} height={CENTRE + THICKNESS / 2}>
        <Path d={arcTo(100)} stroke={isKnown ? colors.tint : colors.card} {...line} />
        {isKnown && <Path d={arcTo(Math.max(percent, 0.5))} stroke={colors.accent} {...line} />}
      </Svg>
      <View style={styles.icon}>
        <Icon size={56} strokeWidth={1.5} color={isKnown ? colors.accent : colors.muted} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  gauge: { alignItems: 'center' },
  icon: { position: 'absolute', bottom: 2 },
});
