import { View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';

export function RoundIcon({ icon: Icon, size = 40 }) {
  const { colors } = useTheme();
  const disc = { width: size, height: size, borderRadius: size / 2, backgroundColor: colors.tint };
  return (
    <View aria-hidden style={[disc, { alignItems: 'center', justifyContent: 'center' }]}>
      <Icon size={size / 2} color={colors.accent} />
    </View>
  );
}
