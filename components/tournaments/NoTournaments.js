import { useNavigation } from '@react-navigation/native';
import { EmptyState } from '../ui';

export default function NoTournaments({ isSearching, onClearSearch }) {
  const navigation = useNavigation();
  if (isSearching) {
    return (
      <EmptyState
        icon="search"
        title="No tournaments match"
        message="Try part of the name, or a year."
        action={{ label: 'Show all tournaments', onPress: onClearSearch }}
      />
    );
  }
  return (
    <EmptyState
      icon="trophy-outline"
      title="No tournaments yet"
      message="Send in a tournament's tab to add the first."
      action={{ label: 'Contribute a tab', onPress: () => navigation.navigate('Contribute') }}
    />
  );
}
