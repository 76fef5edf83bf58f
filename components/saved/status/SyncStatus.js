import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useSavedListsContext } from '../../../context/SavedListsContext';
import useListState from '../../../hooks/saved/useListState';
import { Banner, Icon, RetryBanner, Typography } from '../../ui';

function describeSyncError(error) {
  if (error.isOffline) return "You're offline. Your lists will sync when you reconnect.";
  // Only a RequestError has a status, and a message written for users.
  return `Couldn't sync. ${error.status ? error.message : 'This device may be full.'}`;
}

export default function SyncStatus() {
  const navigation = useNavigation();
  const { scheduler } = useSavedListsContext();
  const { userId, expiredUserId, lists, hasSynced, hasUnsentChanges, syncError } = useListState();

  if (!userId) {
    const action = { label: 'Sign in', onPress: () => navigation.navigate('SignIn') };
    if (expiredUserId) {
      const message = 'These lists will sync when you sign in again.';
      return <Banner tone="gold" icon="cloud-offline-outline" message={message} action={action} />;
    }
    if (lists.length === 0) return null;
    return (
      <Banner icon="cloud-outline" message="Keep your lists on all your devices." action={action} />
    );
  }
  if (syncError) {
    const message = describeSyncError(syncError);
    return <RetryBanner error={syncError} message={message} onRetry={scheduler.syncLists} />;
  }
  const isSynced = hasSynced && !hasUnsentChanges;
  return (
    <View role="status" style={styles.status}>
      <Icon
        size={18}
        name={isSynced ? 'cloud-done-outline' : 'sync'}
        color={isSynced ? 'teal' : 'faint'}
      />
      <Typography variant="chip" color="secondary" style={styles.label}>
        {isSynced ? 'Synced with your account' : 'Not synced yet'}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  status: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  label: { flex: 1 },
});
