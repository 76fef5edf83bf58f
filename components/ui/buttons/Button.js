import { ActivityIndicator } from 'react-native';
import { useTheme } from '../../../context/ThemeContext';
import createThemedStyles from '../../../styles/createThemedStyles';
import { MIN_TOUCH_SIZE, RADII } from '../../../styles/metrics';
import Icon from '../text/Icon';
import Typography from '../text/Typography';
import Touchable from './Touchable';

const LABEL_COLORS = {
  main: 'onAction',
  secondary: 'onSelected',
  outline: 'text',
  plain: 'accentText',
  danger: 'danger',
};

/** A screen has at most one button of the green `main` variant. */
export default function Button({
  label,
  icon,
  variant = 'main',
  isCompact,
  isLoading,
  maxFontSizeMultiplier,
  onPress,
  style,
  ...props
}) {
  const styles = useStyles();
  const { colors } = useTheme();
  const color = LABEL_COLORS[variant];

  // A loading button stays enabled, because a disabled one loses the keyboard focus.
  function handlePress(event) {
    if (!isLoading) onPress(event);
  }
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      onPress={handlePress}
      style={[styles.button, isCompact && styles.compact, styles[variant], style]}
      {...props}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[color]} />}
      {icon && !isLoading && <Icon name={icon} size={20} color={color} />}
      <Typography
        variant="button"
        color={color}
        align="center"
        maxFontSizeMultiplier={maxFontSizeMultiplier}
        style={styles.label}
      >
        {label}
      </Typography>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    minHeight: 56,
    maxWidth: '100%',
    paddingVertical: 8,
    paddingHorizontal: 18,
    borderRadius: RADII.button,
  },
  compact: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: 14, borderRadius: RADII.banner },
  label: { flexShrink: 1 },
  main: { backgroundColor: colors.action },
  secondary: { backgroundColor: colors.selected },
  outline: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.fieldBorder },
  plain: { paddingHorizontal: 8 },
  danger: { backgroundColor: colors.dangerTint },
}));
