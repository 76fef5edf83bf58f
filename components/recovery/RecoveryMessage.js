import { useQueryClient } from '@tanstack/react-query';
import { StyleSheet } from 'react-native';
import { ScrollContent } from '../layout';
import { EmptyState } from '../ui';

export default function RecoveryMessage({ onRetry }) {
  const queryClient = useQueryClient();

  function retryWithFreshData() {
    // The failed screen's cached replies may be the cause, and would fail it again.
    queryClient.removeQueries({ type: 'inactive' });
    onRetry();
  }
  return (
    <ScrollContent contentContainerStyle={styles.content}>
      <EmptyState
        icon="construct-outline"
        title="Crossbench hit a problem"
        message="Your lists, rounds and settings are safe."
        action={{
          variant: 'main',
          icon: 'refresh',
          label: 'Try again',
          onPress: retryWithFreshData,
        }}
      />
    </ScrollContent>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, justifyContent: 'center' } });
