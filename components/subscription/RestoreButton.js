import { Button } from '../ui';

/** `checkout` is the result of useCheckout. */
export default function RestoreButton({ checkout }) {
  return (
    <Button
      isCompact
      variant="outline"
      label="Restore purchases"
      disabled={checkout.pendingOrderType !== null}
      isLoading={checkout.pendingOrderType === 'restore'}
      onPress={() => checkout.startOrder({ type: 'restore' })}
    />
  );
}
