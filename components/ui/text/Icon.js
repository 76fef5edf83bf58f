import Ionicons from '@expo/vector-icons/Ionicons';
import { useTheme } from '../../../context/ThemeContext';

export const ICON_FONT_FILES = Ionicons.font;

/** A decorative Ionicons glyph. The control around it carries the accessible name. */
export default function Icon({ name, size = 22, color = 'secondary', style }) {
  const { colors } = useTheme();
  return <Ionicons aria-hidden name={name} size={size} color={colors[color]} style={style} />;
}
