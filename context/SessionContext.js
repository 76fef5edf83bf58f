import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import {
  readStoredSession,
  removeStoredSession,
  writeStoredSession,
} from '../services/sessionStorage';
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

/** Provides { user (null when signed out), startSession({ token, user }), endSession() }. */
export function SessionProvider({ children }) {
  const { api } = useServices();
  const queryClient = useQueryClient();
  const showSnackbar = useShowSnackbar();
  // Undefined until the stored session is read.
  const [user, setUser] = useState();
  const tokenRef = useRef(null);

  const endSession = useCallback(async () => {
    const token = tokenRef.current;
    tokenRef.current = null;
    api.setSession(null);
    setUser(null);
    queryClient.removeQueries({ queryKey: ['account'] });
    await removeStoredSession(token);
  }, [api, queryClient]);

  const activateSession = useCallback(
    (session) => {
      function handleUnauthorized() {
        endSession();
        showSnackbar(EXPIRED_SNACKBAR);
      }
      tokenRef.current = session.token;
      api.setSession({ token: session.token, onUnauthorized: handleUnauthorized });
      setUser(session.user);
    },
    [api, endSession, showSnackbar],
  );

  const startSession = useCallback(
    async (session) => {
      activateSession(session);
      await writeStoredSession(session).catch(() => showSnackbar(STORAGE_FULL_SNACKBAR));
    },
    [activateSession, showSnackbar],
  );

  useEffect(() => {
    readStoredSession().then((session) => (session ? activateSession(session) : setUser(null)));
  }, [activateSession]);

  // Detects a revoked token or a changed role on launch, on return to the app and on reconnect.
  const { data: serverUser } = useQuery({
    queryKey: ['account', user?.id, 'user'],
    queryFn: () => api.request('GET', '/me'),
    enabled: Boolean(user),
  });
  useEffect(() => {
    const hasRoleChanged = serverUser && serverUser.isModerator !== user.isModerator;
    if (hasRoleChanged && tokenRef.current)
      startSession({ token: tokenRef.current, user: serverUser });
  }, [serverUser, user, startSession]);

  const value = useMemo(
    () => ({ user, startSession, endSession }),
    [user, startSession, endSession],
  );
  return user === undefined ? null : <SessionContext value={value}>{children}</SessionContext>;
}
