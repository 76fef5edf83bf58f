import { useWindowDimensions, View } from 'react-native';
import useIsNarrowLayout from '../../../hooks/layout/useIsNarrowLayout';
import useIsShortWindow from '../../../hooks/layout/useIsShortWindow';
import createThemedStyles from '../../../styles/createThemedStyles';
import Button from '../buttons/Button';
import Icon from '../text/Icon';
import Typography from '../text/Typography';

const MAX_TEXT_WIDTH = 380;

/** Says why there is nothing to show. `action` holds the Button props of the way forward. */
export default function EmptyState({ icon, title, message, action, children }) {
  const styles = useStyles();
  const isShort = useIsShortWindow();
  const isNarrow = useIsNarrowLayout();
  // Without the icon and its padding, the action stays above the fold.
  const isCompact = isShort || isNarrow;
  const { fontScale } = useWindowDimensions();
  const textStyle = { width: '100%', maxWidth: MAX_TEXT_WIDTH * fontScale };
  return (
    <View style={[styles.container, isCompact && styles.compact]}>
      {!isCompact && (
        <View style={styles.iconCircle}>
          <Icon name={icon} size={30} color="accentText" />
        </View>
      )}
      <Typography role="heading" aria-level={2} variant="title" align="center" style={textStyle}>
        {title}
      </Typography>
      {Boolean(message) && (
        <Typography color="secondary" align="center" style={textStyle}>
          {message}
        </Typography>
      )}
      {action && (
        <Button isCompact={isShort} variant="secondary" style={styles.action} {...action} />
      )}
      {children}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { alignItems: 'center', gap: 8, paddingVertical: 32, paddingHorizontal: 24 },
  compact: { paddingVertical: 12, paddingHorizontal: 8 },
  iconCircle: {
    width: 68,
    height: 68,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: 8,
    borderRadius: 34,
    backgroundColor: colors.accentTint,
  },
  action: { minWidth: 180, marginTop: 12 },
}));
