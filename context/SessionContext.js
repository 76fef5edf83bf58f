import { onlineManager, useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback, useEffect, useLayoutEffect, useMemo, useState } from 'react';
import {
  readStoredSession,
  removeStoredSession,
  subscribeToStoredSession,
  writeStoredSession,
} from '../services/account/sessionStorage';
import { revokeToken, sendPendingRevocations } from '../services/account/tokenRevocation';
import createRequiredContext from './createRequiredContext';
import { useServices } from './ServicesContext';
import { useShowSnackbar } from './SnackbarContext';

const EXPIRED_SNACKBAR = {
  tone: 'error',
  message: "You've been signed out. Please sign in again.",
};
const STORAGE_FULL_SNACKBAR = {
  tone: 'error',
  message: "This device's storage is full, so you'll have to sign in again next time.",
};

const [SessionContext, useSession] = createRequiredContext('Session');
export { useSession };

/**
 * Provides { user (null when signed out), startSession({ token, user }), endSession(),
 * revokeSession() }. revokeSession also ends the session on the server.
 */
export function SessionProvider({ children }) {
  const { api } = useServices();
  const queryClient = useQueryClient();
  const showSnackbar = useShowSnackbar();
  // Undefined until the stored session is read.
  const [session, setSession] = useState();
  const { token, user: storedUser = null } = session ?? {};
  const userId = storedUser?.id;

  const startSession = useCallback(
    async (nextSession) => {
      setSession(nextSession);
      await writeStoredSession(nextSession).catch(() => showSnackbar(STORAGE_FULL_SNACKBAR));
    },
    [showSnackbar],
  );

  const endSession = useCallback(async () => {
    setSession((current) => (current?.token === token ? null : current));
    await removeStoredSession(token);
  }, [token]);

  const revokeSession = useCallback(async () => {
    // Not awaited, so that a slow network does not delay signing out.
    revokeToken(api, token);
    await endSession();
  }, [api, token, endSession]);

  // A layout effect, so that the token changes in the same commit as the user whose lists sync.
  useLayoutEffect(() => {
    function handleUnauthorized() {
      endSession();
      showSnackbar(EXPIRED_SNACKBAR);
    }
    api.setSession(token ? { token, onUnauthorized: handleUnauthorized } : null);
  }, [api, token, endSession, showSnackbar]);

  useEffect(() => {
    async function loadStoredSession() {
      const stored = await readStoredSession();
      setSession((current) => (stored && stored.token === current?.token ? current : stored));
    }
    loadStoredSession();
    return subscribeToStoredSession(loadStoredSession);
  }, []);

  useEffect(() => {
    if (!userId) return undefined;
    return () => queryClient.removeQueries({ queryKey: ['account', userId] });
  }, [queryClient, userId]);

  useEffect(() => {
    sendPendingRevocations(api);
    return onlineManager.subscribe((isOnline) => isOnline && sendPendingRevocations(api));
  }, [api]);

  // Detects a revoked token or a changed role on launch, on return to the app and on reconnect.
  const { data: serverUser } = useQuery({
    queryKey: ['account', userId, 'user'],
    queryFn: () => api.request('GET', '/me'),
    enabled: Boolean(userId),
  });
  const hasRoleChanged = Boolean(serverUser) && serverUser.isModerator !== storedUser.isModerator;
  const user = hasRoleChanged ? serverUser : storedUser;
  useEffect(() => {
    // After a failed write, the next launch reads the role from the server again.
    if (hasRoleChanged) writeStoredSession({ token, user }).catch(() => {});
  }, [hasRoleChanged, token, user]);

  const value = useMemo(
    () => ({ user, startSession, endSession, revokeSession }),
    [user, startSession, endSession, revokeSession],
  );
  return session === undefined ? null : <SessionContext value={value}>{children}</SessionContext>;
}
