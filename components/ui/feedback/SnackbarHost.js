import { useEffect, useId, useRef } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSnackbarState } from '../../../context/SnackbarContext';
import useIsNarrowLayout from '../../../hooks/layout/useIsNarrowLayout';
import useNextTabStop from '../../../hooks/accessibility/useNextTabStop';
import createThemedStyles from '../../../styles/createThemedStyles';
import { RADII } from '../../../styles/metrics';
import Button from '../buttons/Button';
import Icon from '../text/Icon';
import Typography from '../text/Typography';

function ActionButton({ action, onDismiss }) {
  const styles = useStyles();
  const ref = useRef(null);
  useNextTabStop(ref, action);

  function runAction() {
    onDismiss();
    action.onPress();
  }
  return (
    <Button
      ref={ref}
      isCompact
      variant="outline"
      style={styles.action}
      label={action.label}
      onPress={runAction}
    />
  );
}

/** Renders the snackbar `topOffset` points below the top of the safe area. */
export default function SnackbarHost({ topOffset = 4 }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isNarrow = useIsNarrowLayout();
  const hostId = useId();
  const { snackbar, activeHostId, registerHost, dismiss } = useSnackbarState();
  useEffect(() => registerHost(hostId), [registerHost, hostId]);
  if (!snackbar || activeHostId !== hostId) return null;

  const { message, tone, action } = snackbar;
  const isError = tone === 'error';
  const position = { top: insets.top + topOffset, left: insets.left, right: insets.right };
  return (
    <View style={[styles.layer, position]}>
      <View
        role="alert"
        style={[styles.snackbar, isError && styles.error, isNarrow && styles.stacked]}
      >
        <View style={styles.content}>
          {!isNarrow && <Icon name={isError ? 'alert-circle' : 'checkmark-circle'} color="page" />}
          <Typography variant="label" color="page" style={styles.message}>
            {message}
          </Typography>
        </View>
        {action && <ActionButton action={action} onDismiss={dismiss} />}
      </View>
    </View>
  );
}

// Only the action takes touches, so the screen underneath stays usable.
const useStyles = createThemedStyles((colors) => ({
  layer: {
    position: 'absolute',
    paddingHorizontal: 20,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  snackbar: {
    flexDirection: 'row',
    alignItems: 'center',
    maxWidth: '100%',
    paddingHorizontal: 8,
    borderRadius: RADII.banner,
    // Inverted, so that it stands out from the cards beneath it.
    backgroundColor: colors.text,
    boxShadow: '0 6px 24px rgba(5, 5, 16, 0.35)',
    pointerEvents: 'box-none',
  },
  error: { backgroundColor: colors.danger },
  stacked: { flexDirection: 'column', alignItems: 'stretch' },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    gap: 10,
    paddingVertical: 12,
    paddingHorizontal: 8,
    pointerEvents: 'none',
  },
  message: { flexShrink: 1, minWidth: 0 },
  action: { marginVertical: 8 },
}));
