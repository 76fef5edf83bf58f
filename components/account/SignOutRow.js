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
        disabled={isSyncing}
        onPress={requestSignOut}
      />
      {status === 'confirming' && (
        <ConfirmDialog
          isDestructive
          title="Some changes aren't synced"
          message="Your latest changes to your lists are only on this device. If you sign out now, they will be lost."
          cancelLabel="Stay signed in"
          confirmLabel="Sign out anyway"
          onConfirm={confirmSignOut}
          onCancel={cancelSignOut}
        />
      )}
    </>
  );
}
