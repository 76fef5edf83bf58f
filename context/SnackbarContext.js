import { useCallback, useEffect, useMemo, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import createRequiredContext from './createRequiredContext';

const SHORT_DURATION_MS = 3000;
const LONG_DURATION_MS = 7000;

const [ShowSnackbarContext, useShowSnackbar] = createRequiredContext('ShowSnackbar');
const [SnackbarStateContext, useSnackbarState] = createRequiredContext('SnackbarState');
export { useShowSnackbar, useSnackbarState };

/** Provides `showSnackbar({ message, tone: 'success' | 'error', action: { label, onPress } })`. */
export function SnackbarProvider({ children }) {
  const [snackbar, setSnackbar] = useState(null);
  // A modal covers the root host, so each modal mounts its own and the newest one draws.
  const [hostIds, setHostIds] = useState([]);

  const registerHost = useCallback((hostId) => {
    setHostIds((ids) => [...ids, hostId]);
    return () => setHostIds((ids) => ids.filter((id) => id !== hostId));
  }, []);

  useEffect(() => {
    if (!snackbar) return undefined;
    AccessibilityInfo.announceForAccessibility(snackbar.message);
    const needsAttention = snackbar.action || snackbar.tone === 'error';
    const timeout = setTimeout(
      () => setSnackbar(null),
      needsAttention ? LONG_DURATION_MS : SHORT_DURATION_MS,
    );
    return () => clearTimeout(timeout);
  }, [snackbar]);

  const state = useMemo(
    () => ({
      snackbar,
      activeHostId: hostIds.at(-1),
      registerHost,
      dismiss: () => setSnackbar(null),
    }),
    [snackbar, hostIds, registerHost],
  );
  return (
    <ShowSnackbarContext value={setSnackbar}>
      <SnackbarStateContext value={state}>{children}</SnackbarStateContext>
    </ShowSnackbarContext>
  );
}
