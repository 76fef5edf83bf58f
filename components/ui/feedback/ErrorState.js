import useGoBack from '../../../hooks/navigation/useGoBack';
import EmptyState from './EmptyState';

const OFFLINE_CONTENT = {
  icon: 'cloud-offline-outline',
  title: "You're offline",
  message: 'Check your connection, then try again.',
};

function NotFoundState({ message }) {
  const action = { label: 'Go back', onPress: useGoBack() };
  return (
    <EmptyState icon="help-circle-outline" title="Not found" message={message} action={action} />
  );
}

export default function ErrorState({ error, onRetry }) {
  const action = { label: 'Retry', icon: 'refresh', onPress: () => onRetry() };
  if (error.isOffline) return <EmptyState {...OFFLINE_CONTENT} action={action} />;
  if (error.status === 404) return <NotFoundState message={error.message} />;
  // Only a RequestError has a status, and a message written for users.
  const message = error.status ? error.message : 'Please try again.';
  return (
    <EmptyState
      icon="alert-circle-outline"
      title="Couldn't load this"
      message={message}
      action={action}
    />
  );
}
