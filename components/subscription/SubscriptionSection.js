import { useNavigation } from '@react-navigation/native';
import useEntitlement from '../../hooks/subscription/useEntitlement';
import { Section } from '../layout';
import { Row, RowGroup } from '../ui';
import describeEntitlement from './describeEntitlement';

const STATUS_LABELS = {
  None: 'Not subscribed',
  Active: 'Subscription active',
  Expired: 'Subscription expired',
};

function describeQuery({ data, error }) {
  if (!data) return { label: 'Subscription', description: error ? error.message : 'Checking…' };
  return {
    label: STATUS_LABELS[data.entitlement],
    description: describeEntitlement(data),
    value: data.entitlement === 'Active' ? 'Manage' : undefined,
  };
}

export default function SubscriptionSection() {
  const navigation = useNavigation();
  const query = useEntitlement();
  return (
    <Section title="Subscription">
      <RowGroup>
        <Row
          role="link"
          icon="ribbon-outline"
          iconColor="gold"
          {...describeQuery(query)}
          onPress={() => navigation.navigate('Paywall')}
        />
        <Row
          role="link"
          icon="sparkles-outline"
          label="AutoMotion"
          onPress={() => navigation.navigate('AutoMotion')}
        />
        <Row
          role="link"
          icon="time-outline"
          label="AutoMotion history"
          onPress={() => navigation.navigate('GeneratedMotions')}
        />
      </RowGroup>
    </Section>
  );
}
