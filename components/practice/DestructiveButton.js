import { useState } from 'react';
import { Button, ConfirmDialog } from '../ui';

/** A button that calls `onConfirm` only after a ConfirmDialog with the props in `dialog`. */
export default function DestructiveButton({ dialog, onConfirm, ...buttonProps }) {
  const [isConfirming, setIsConfirming] = useState(false);

  function confirmAction() {
    setIsConfirming(false);
    onConfirm();
  }
  return (
    <>
      <Button variant="danger" onPress={() => setIsConfirming(true)} {...buttonProps} />
      {isConfirming && (
        <ConfirmDialog
          isDestructive
          onConfirm={confirmAction}
          onCancel={() => setIsConfirming(false)}
          {...dialog}
        />
      )}
    </>
  );
}
