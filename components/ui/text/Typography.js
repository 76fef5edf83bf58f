import { Text } from 'react-native';
import { useTheme } from '../../../context/ThemeContext';
import { MAX_FONT_SCALES, TYPE_SCALE } from '../../../styles/typeScale';

/** Text in a `variant` of the type scale and a `color` of the palette. */
export default function Typography({ variant = 'body', color = 'text', align, style, ...props }) {
  const { colors } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      style={[TYPE_SCALE[variant], { color: colors[color], textAlign: align }, style]}
      {...props}
    />
  );
}
