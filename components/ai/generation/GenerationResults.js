import { useNavigation } from '@react-navigation/native';
import { Section } from '../../layout';
import { Banner, Button, EmptyState, Typography } from '../../ui';
import AiFailureBanner from '../AiFailureBanner';
import WritingSkeleton from '../WritingSkeleton';
import GeneratedMotionCard from './GeneratedMotionCard';

/** `generation` is the mutation of useMotionGeneration. */
export default function GenerationResults({ generation }) {
  const navigation = useNavigation();
  const { data, error, variables: request } = generation;

  if (generation.isIdle) {
    return (
      <EmptyState
        icon="sparkles-outline"
        title="New motions, for you alone"
        message="Choose topic areas and press Generate. Each motion is checked against the library and kept in your history."
      />
    );
  }
  if (generation.isPending) return <WritingSkeleton subject="motions" cardCount={request.count} />;
  if (error) {
    return (
      <>
        <AiFailureBanner
          error={error}
          timeoutMessage="The AI is taking a long time. Its motions will be in your history when it finishes."
          onRetry={() => generation.mutate(request)}
        />
        {/* iOS drops a request when the app is suspended, but the server still finishes it. */}
        {error.code === 'offline' && (
          <Typography variant="caption" color="secondary" align="center">
            If the connection dropped while the AI was writing, its motions will be in your history.
          </Typography>
        )}
        {error.isOffline && (
          <Button
            variant="secondary"
            label="Open history"
            onPress={() => navigation.navigate('GeneratedMotions')}
          />
        )}
      </>
    );
  }

  const { items, requestedCount } = data;
  return (
    <Section title="Saved to your history">
      {items.length < requestedCount && (
        <Banner
          tone="gold"
          message={`The AI came up with only ${items.length} of the ${requestedCount} new motions you asked for.`}
        />
      )}
      {items.map((item) => (
        <GeneratedMotionCard key={item.id} generatedMotion={item} />
      ))}
    </Section>
  );
}
