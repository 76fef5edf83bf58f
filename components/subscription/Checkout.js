import { useSession } from '../../context/SessionContext';
import usePlans from '../../hooks/subscription/usePlans';
import { RetryBanner, Skeleton, Typography } from '../ui';
import CannotSellNotice from './CannotSellNotice';
import OrderButton from './OrderButton';
import PlanPicker from './PlanPicker';
import RestoreButton from './RestoreButton';

function PurchaseForm({ plans, checkout }) {
  const { user } = useSession();
  const plan = plans.find(({ id }) => id === checkout.selectedPlanId) ?? plans[0];
  return (
    <>
      <PlanPicker plans={plans} selectedPlanId={plan.id} onSelect={checkout.selectPlan} />
      <OrderButton
        label="Subscribe"
        checkout={checkout}
        order={{ type: 'purchase', planId: plan.id }}
      />
      <Typography variant="caption" color="faint" align="center">
        {!user && 'You will sign in first. '}
        Renews at {plan.price} every {plan.period} until you cancel in your store account, at least
        a day before it renews.
      </Typography>
      <RestoreButton checkout={checkout} />
    </>
  );
}

/** The store's plans with Subscribe and Restore, or why this build has none. */
export default function Checkout({ checkout }) {
  const plansQuery = usePlans();
  if (plansQuery.isPending) return <Skeleton cardCount={2} label="Loading plans" />;
  if (!plansQuery.hasBillingAdapter) return <CannotSellNotice />;
  if (plansQuery.data?.length > 0)
    return <PurchaseForm plans={plansQuery.data} checkout={checkout} />;

  const message = plansQuery.isError
    ? "Couldn't load the plans from the store."
    : 'The store has no plans on sale just now.';
  return (
    <>
      <RetryBanner message={message} onRetry={plansQuery.refetch} />
      <RestoreButton checkout={checkout} />
    </>
  );
}
