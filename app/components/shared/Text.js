import { Text as NativeText } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { FONTS, TYPE, mostGrowth } from '../../styles/type';

/** `kind` names an entry of TYPE, and `tone` one of the palette. */
export function Text({ kind = 'body', tone = 'text', bold, centered, style, ...props }) {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={mostGrowth(kind)}
      style={[
        TYPE[kind],
        { color: colors[tone] },
        bold && { fontFamily: FONTS.bold },
        centered && { textAlign: 'center' },
        style,
      ]}
      {...props}
    />
  );
}

export const Heading = ({ level = 2, ...props }) => (
  <Text kind="heading" role="heading" aria-level={level} {...props} />
);
