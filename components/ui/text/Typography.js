import { Text } from 'react-native';
import { useTextColorStyles } from '../../../styles/colorStyles';
import { MAX_FONT_SCALES, TYPE_SCALE } from '../../../styles/typeScale';

/** Text in a `variant` of the type scale and a `color` of the palette. */
export default function Typography({ variant = 'body', color = 'text', align, style, ...props }) {
  const colorStyles = useTextColorStyles();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      style={[TYPE_SCALE[variant], colorStyles[color], align && { textAlign: align }, style]}
      {...props}
    />
  );
}
