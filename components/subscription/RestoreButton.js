import OrderButton from './OrderButton';

export default function RestoreButton({ checkout }) {
  return (
    <OrderButton
      isCompact
      variant="outline"
      label="Restore purchases"
      checkout={checkout}
      order={{ type: 'restore' }}
    />
  );
}
