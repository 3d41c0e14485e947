import { SvgXml } from 'react-native-svg';
import { markSvg } from '../../../core/mark.js';
import { useTheme } from '../../context/ThemeContext';

export function Mark({ size }) {
  const { colors } = useTheme();
  return (
    <SvgXml
      aria-hidden
      width={size}
      height={size}
      xml={markSvg({ ink: colors.accent, stone: colors.text })}
    />
  );
}
