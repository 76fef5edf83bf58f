import { Text } from 'react-native';
import { useTheme } from '../../../context/ThemeContext';
import { TYPE_SCALE } from '../../../styles/typeScale';

/** Text in a `variant` of the type scale and a `color` of the palette. */
export default function Typography({ variant = 'body', color = 'text', align, style, ...props }) {
  const { colors } = useTheme();
  return (
    <Text
      style={[TYPE_SCALE[variant], { color: colors[color], textAlign: align }, style]}
      {...props}
    />
  );
}
