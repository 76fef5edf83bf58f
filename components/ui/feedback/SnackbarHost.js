import { useEffect, useId } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSnackbarState } from '../../../context/SnackbarContext';
import useIsNarrowLayout from '../../../hooks/useIsNarrowLayout';
import createThemedStyles from '../../../styles/createThemedStyles';
import { RADII } from '../../../styles/metrics';
import Button from '../buttons/Button';
import Icon from '../text/Icon';
import Typography from '../text/Typography';

export default function SnackbarHost() {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isNarrow = useIsNarrowLayout();
  const hostId = useId();
  const { snackbar, activeHostId, registerHost, dismiss } = useSnackbarState();
  useEffect(() => registerHost(hostId), [registerHost, hostId]);
  if (!snackbar || activeHostId !== hostId) return null;

  const { message, tone, action } = snackbar;
  const isError = tone === 'error';
  function runAction() {
    dismiss();
    action.onPress();
  }
  return (
    <View style={[styles.layer, { top: insets.top + 4 }]}>
      <View role="alert" style={[styles.snackbar, isNarrow && styles.stacked]}>
        <View style={styles.content}>
          {!isNarrow && (
            <Icon
              name={isError ? 'alert-circle' : 'checkmark-circle'}
              color={isError ? 'danger' : 'success'}
            />
          )}
          <Typography variant="label" style={styles.message}>
            {message}
          </Typography>
        </View>
        {action && <Button isCompact variant="plain" label={action.label} onPress={runAction} />}
      </View>
    </View>
  );
}

// Only the action takes touches, so the title bar underneath stays usable.
const useStyles = createThemedStyles((colors) => ({
  layer: {
    position: 'absolute',
    left: 20,
    right: 20,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  snackbar: {
    flexDirection: 'row',
    alignItems: 'center',
    maxWidth: '100%',
    paddingHorizontal: 8,
    borderRadius: RADII.banner,
    borderWidth: 1,
    borderColor: colors.accent,
    backgroundColor: colors.card,
    boxShadow: '0 6px 24px rgba(5, 5, 16, 0.35)',
    pointerEvents: 'box-none',
  },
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
}));
