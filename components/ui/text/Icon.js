import Ionicons from '@expo/vector-icons/Ionicons';
import { useTheme } from '../../../context/ThemeContext';

// At this scale, a 24-point icon still fits a 44-point button.
const MAX_ICON_SCALE = 1.4;

export const ICON_FONT_FILES = Ionicons.font;

/** A decorative Ionicons glyph. The control around it carries the accessible name. */
export default function Icon({ name, size = 22, color = 'secondary', style }) {
  const { colors } = useTheme();
  return (
    <Ionicons
      aria-hidden
      allowFontScaling
      maxFontSizeMultiplier={MAX_ICON_SCALE}
      name={name}
      size={size}
      color={colors[color]}
      style={style}
    />
  );
}
