import useCheckout from '../../hooks/subscription/useCheckout';
import useEntitlement from '../../hooks/subscription/useEntitlement';
import usePlans from '../../hooks/subscription/usePlans';
import useOpenUrl from '../../hooks/navigation/useOpenUrl';
import { Columns, ScrollContent } from '../layout';
import { Button, Card, Icon, Typography } from '../ui';
import describeEntitlement from './describeEntitlement';
import IncludedFeatures from './IncludedFeatures';
import LegalLinks from './LegalLinks';
import RestoreButton from './RestoreButton';

const STORES = {
  AppStore: { name: 'the App Store', url: 'https://apps.apple.com/account/subscriptions' },
  GooglePlay: { name: 'Google Play', url: 'https://play.google.com/store/account/subscriptions' },
};

function ManageButton({ store }) {
  const openUrl = useOpenUrl();
  return (
    <Button
      role="link"
      variant="secondary"
      icon="open-outline"
      label="Manage or cancel"
      onPress={() => openUrl(store.url, store.name)}
    />
  );
}

export default function ActiveSubscription() {
  const { data: access } = useEntitlement();
  const { hasBillingAdapter } = usePlans();
  const checkout = useCheckout();
  const store = STORES[access.source];
  return (
    <ScrollContent isWide>
      <Columns
        start={
          <Card variant="hero">
            <Icon name="checkmark-circle" size={36} color="success" />
            <Typography role="heading" aria-level={2} variant="display">
              You&apos;re subscribed
            </Typography>
            <Typography color="secondary">
              {describeEntitlement(access)}.{' '}
              {store ? `Billed through ${store.name}.` : 'This access was given to you.'}
            </Typography>
            {store && <ManageButton store={store} />}
          </Card>
        }
        end={
          <>
            <IncludedFeatures />
            {hasBillingAdapter && <RestoreButton checkout={checkout} />}
            <LegalLinks />
          </>
        }
      />
    </ScrollContent>
  );
}
