import { useNavigation } from '@react-navigation/native';
import { MIN_SEARCH_LENGTH } from '../../domain/catalogue/limits.js';
import { formatCount } from '../../domain/display.js';
import { MAX_NAME_MATCH_COUNT } from '../../domain/tracker/nameSearch.js';
import { PagedList, ScrollContent, SearchBar } from '../layout';
import { EmptyState, ListStatus, RefreshFailureBanner } from '../ui';
import PersonCard from './PersonCard';

function describeMatchCount(matchCount) {
  if (matchCount >= MAX_NAME_MATCH_COUNT) return `${matchCount}+ people. Type more of the name.`;
  return formatCount(matchCount, 'person', 'people');
}

function NoPeople() {
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="people-outline"
      title="No one matches"
      message="Records come from tabs whose level a moderator has confirmed. School pupils and redacted or swing speakers are never listed."
      action={{ label: 'Contribute a tab', onPress: () => navigation.navigate('Contribute') }}
    />
  );
}

/** A name field over its results. `search` is from useSearchText, and `query` from usePeopleSearch. */
export default function PeopleSearch({
  search,
  query,
  introduction,
  selectedId,
  onSelect,
  ...fieldProps
}) {
  const header = query.total > 0 && (
    <>
      <RefreshFailureBanner query={query} />
      <ListStatus>{describeMatchCount(query.total)}</ListStatus>
    </>
  );
  return (
    <>
      <SearchBar value={search.text} onChangeText={search.setText} {...fieldProps} />
      {search.searchText ? (
        <PagedList
          query={query}
          header={header}
          empty={<NoPeople />}
          renderItem={({ item }) => (
            <PersonCard person={item} isSelected={item.id === selectedId} onPress={onSelect} />
          )}
        />
      ) : (
        <ScrollContent>
          {search.isTooShort ? (
            <ListStatus>Type at least {MIN_SEARCH_LENGTH} characters.</ListStatus>
          ) : (
            introduction
          )}
        </ScrollContent>
      )}
    </>
  );
}
