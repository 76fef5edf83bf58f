import useSignOut from '../../hooks/account/useSignOut';
import { ConfirmDialog, Row } from '../ui';

export default function SignOutRow() {
  const { status, requestSignOut, confirmSignOut, cancelSignOut } = useSignOut();
  const isSyncing = status === 'syncing';
  return (
    <>
      <Row
        icon="log-out-outline"
        label={isSyncing ? 'Syncing your lists…' : 'Sign out'}
        trailing={false}
        aria-busy={isSyncing}
        onPress={requestSignOut}
      />
      {status === 'confirming' && (
        <ConfirmDialog
          isDestructive
          title="Some changes aren't synced"
          message="If you sign out now, your latest changes to your lists will be lost."
          cancelLabel="Stay signed in"
          confirmLabel="Sign out anyway"
          onConfirm={confirmSignOut}
          onCancel={cancelSignOut}
        />
      )}
    </>
  );
}
