import { useSession } from '../../context/SessionContext';
import usePlans from '../../hooks/subscription/usePlans';
import { BillingUnavailableError } from '../../services/billing';
import { Banner, Button, QueryContent, Typography } from '../ui';
import CannotSellNotice from './CannotSellNotice';
import PlanPicker from './PlanPicker';
import RestoreButton from './RestoreButton';

function PurchaseForm({ plans, checkout }) {
  const { user } = useSession();
  const plan = plans.find(({ id }) => id === checkout.selectedPlanId) ?? plans[0];
  return (
    <>
      <PlanPicker plans={plans} selectedPlanId={plan.id} onSelect={checkout.selectPlan} />
      {checkout.outcome && <Banner icon="alert-circle-outline" {...checkout.outcome} />}
      <Button
        label="Subscribe"
        disabled={checkout.pendingOrderType !== null}
        isLoading={checkout.pendingOrderType === 'purchase'}
        onPress={() => checkout.startOrder({ type: 'purchase', planId: plan.id })}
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
  if (plansQuery.error instanceof BillingUnavailableError) return <CannotSellNotice />;
  if (plansQuery.data?.length === 0) {
    const action = { label: 'Retry', onPress: () => plansQuery.refetch() };
    return (
      <Banner tone="gold" message="The store has no plans on sale just now." action={action} />
    );
  }
  return (
    <QueryContent query={plansQuery} skeletonCardCount={2}>
      {(plans) => <PurchaseForm plans={plans} checkout={checkout} />}
    </QueryContent>
  );
}
