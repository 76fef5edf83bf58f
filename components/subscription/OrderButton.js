import { Banner, Button } from '../ui';

/** Starts `order` through `checkout`, from useCheckout, and shows its outcome above the button. */
export default function OrderButton({ checkout, order, ...props }) {
  const { lastOrderType, isPending, outcome, startOrder } = checkout;
  const isLastOrder = lastOrderType === order.type;
  return (
    <>
      {isLastOrder && outcome && <Banner {...outcome} />}
      <Button
        disabled={isPending}
        isLoading={isPending && isLastOrder}
        onPress={() => startOrder(order)}
        {...props}
      />
    </>
  );
}
