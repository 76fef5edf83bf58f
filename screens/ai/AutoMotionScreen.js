import MotionGenerator from '../../components/ai/generation/MotionGenerator';
import { Page } from '../../components/layout';
import SubscriberGate from '../../components/subscription/SubscriberGate';
import { IconButton } from '../../components/ui';

export default function AutoMotionScreen({ navigation }) {
  const openHistory = () => navigation.navigate('GeneratedMotions');
  return (
    <Page
      title="AutoMotion"
      actions={<IconButton icon="time-outline" label="History" onPress={openHistory} />}
    >
      <SubscriberGate>
        <MotionGenerator />
      </SubscriberGate>
    </Page>
  );
}
