import { useNavigation } from '@react-navigation/native';
import { EmptyState } from '../ui';

export default function NoMotions({ search }) {
  const navigation = useNavigation();
  const { hasFilters } = search;
  if (!hasFilters && !search.motionQuery.q) {
    return (
      <EmptyState
        icon="library-outline"
        title="The library is empty"
        message="No motions have been added yet. Send in a tournament's tab to start it."
        action={{ label: 'Contribute a tab', onPress: () => navigation.navigate('Contribute') }}
      />
    );
  }
  return (
    <EmptyState
      icon="search"
      title="No motions match"
      message={
        hasFilters ? 'Try fewer filters or different words.' : 'Try fewer or different words.'
      }
      action={{
        label: 'Clear filters',
        onPress: () => (hasFilters ? search.setFilters({}) : search.changeText('')),
      }}
    />
  );
}
