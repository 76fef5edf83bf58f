import { useState } from 'react';
import { useSession } from '../../context/SessionContext';
import { useShowSnackbar } from '../../context/SnackbarContext';
import useListsSignOut from '../saved/useListsSignOut';

/** `status` is 'idle', 'syncing', or 'confirming' when signing out would lose unsent changes. */
export default function useSignOut() {
  const { revokeSession } = useSession();
  const { syncBeforeSignOut, removeAccountLists } = useListsSignOut();
  const showSnackbar = useShowSnackbar();
  const [status, setStatus] = useState('idle');

  async function confirmSignOut() {
    setStatus('idle');
    // Shown first, so that a failure to remove the lists can replace it.
    showSnackbar({ message: 'Signed out' });
    await removeAccountLists();
    await revokeSession();
  }

  async function requestSignOut() {
    // The control stays enabled meanwhile, since a disabled one loses the keyboard focus.
    if (status === 'syncing') return;
    setStatus('syncing');
    if (await syncBeforeSignOut()) await confirmSignOut();
    else setStatus('confirming');
  }
  return { status, requestSignOut, confirmSignOut, cancelSignOut: () => setStatus('idle') };
}
