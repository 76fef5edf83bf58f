import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { useServices } from '../../context/ServicesContext';
import { useSession } from '../../context/SessionContext';
import useExclusiveMutation from '../useExclusiveMutation';
import useEntitlement from './useEntitlement';
import useReceiptVerification from './useReceiptVerification';

/** Returns the Banner props for an order that did not end in access, or null. */
function describeOutcome(storeOrder, verification) {
  if (storeOrder.isError) {
    return { tone: 'danger', message: "The store couldn't finish that. Please try again." };
  }
  if (storeOrder.data === null && storeOrder.variables.type === 'restore') {
    return { tone: 'gold', message: 'This store account has no subscription to restore.' };
  }
  if (verification.isError) {
    const action = { label: 'Retry', onPress: () => verification.mutate(verification.variables) };
    const { code, message } = verification.error;
    return { tone: code === 'purchase_pending' ? 'gold' : 'danger', message, action };
  }
  if (verification.isSuccess && verification.data.entitlement !== 'Active') {
    return { tone: 'gold', message: 'The store says that subscription has ended.' };
  }
  return null;
}

/**
 * `startOrder({ type: 'purchase', planId })` or `startOrder({ type: 'restore' })` gets a receipt
 * from the store and has the server verify it. A signed-out user signs in first.
 */
export default function useCheckout() {
  const { billing } = useServices();
  const navigation = useNavigation();
  const userId = useSession().user?.id;
  const entitlement = useEntitlement().data?.entitlement;
  const [selectedPlanId, selectPlan] = useState();
  const deferredOrderRef = useRef(null);
  const verification = useReceiptVerification();
  const storeOrder = useExclusiveMutation({
    mutationFn: ({ type, planId, accountId }) =>
      type === 'restore' ? billing.restore() : billing.purchase(planId, { accountId }),
    onMutate: () => verification.reset(),
    onSuccess(receipt, { accountId }) {
      if (receipt) verification.mutate({ receipt, accountId });
    },
  });

  const { mutate: sendOrder } = storeOrder;
  // Resumes the order on return from sign-in, unless that account turns out to be subscribed.
  useFocusEffect(
    useCallback(() => {
      if (!entitlement) return;
      const order = deferredOrderRef.current;
      deferredOrderRef.current = null;
      if (order && userId && entitlement !== 'Active') sendOrder({ ...order, accountId: userId });
    }, [sendOrder, userId, entitlement]),
  );

  function startOrder(order) {
    if (userId) {
      sendOrder({ ...order, accountId: userId });
      return;
    }
    deferredOrderRef.current = order;
    navigation.navigate('SignIn');
  }

  const isOwnOrder = storeOrder.variables?.accountId === userId;
  return {
    selectedPlanId,
    selectPlan,
    startOrder,
    isPending: storeOrder.isPending || verification.isPending,
    lastOrderType: storeOrder.variables?.type,
    outcome: isOwnOrder ? describeOutcome(storeOrder, verification) : null,
  };
}
