import { useState } from 'react';
import { useServices } from '../../context/ServicesContext';
import { useSession } from '../../context/SessionContext';
import { useShowSnackbar } from '../../context/SnackbarContext';
import useListsSignOut from '../saved/useListsSignOut';

/** `status` is 'idle', 'syncing', or 'confirming' when signing out would lose unsent changes. */
export default function useSignOut() {
  const { api } = useServices();
  const { endSession } = useSession();
  const { syncBeforeSignOut, removeAccountLists } = useListsSignOut();
  const showSnackbar = useShowSnackbar();
  const [status, setStatus] = useState('idle');

  async function confirmSignOut() {
    setStatus('idle');
    // Shown first, so that a failure to remove the lists can replace it.
    showSnackbar({ message: 'Signed out' });
    await removeAccountLists();
    // Signing out must work offline. The device discards the token, which then expires unused.
    api.request('POST', '/auth/sign-out').catch(() => {});
    await endSession();
  }

  async function requestSignOut() {
    setStatus('syncing');
    if (await syncBeforeSignOut()) await confirmSignOut();
    else setStatus('confirming');
  }
  return { status, requestSignOut, confirmSignOut, cancelSignOut: () => setStatus('idle') };
}
