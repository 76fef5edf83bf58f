import { useNavigation } from '@react-navigation/native';
import { MIN_SEARCH_LENGTH } from '../../domain/catalogue/limits.js';
import { formatCount } from '../../domain/display.js';
import { PagedList, ScrollContent, SearchBar } from '../layout';
import { EmptyState, Typography } from '../ui';
import PersonCard from './PersonCard';

function SearchStatus({ children }) {
  return (
    <Typography aria-live="polite" variant="chip" color="secondary">
      {children}
    </Typography>
  );
}

function NoPeople() {
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="people-outline"
      title="No one matches"
      message="Records come from the tabs that people contribute. School pupils and redacted or swing speakers are never listed, and other speakers appear only once a moderator has confirmed the tournament's level."
      action={{ label: 'Contribute a tab', onPress: () => navigation.navigate('Contribute') }}
    />
  );
}

/** A name field over its results. `search` is from useSearchText, and `query` from usePeopleSearch. */
export default function PeopleSearch({ label, search, query, introduction, selectedId, onSelect }) {
  return (
    <>
      <SearchBar label={label} value={search.text} onChangeText={search.setText} />
      {search.searchText ? (
        <PagedList
          query={query}
          header={
            query.total > 0 && (
              <SearchStatus>{formatCount(query.total, 'person', 'people')}</SearchStatus>
            )
          }
          empty={<NoPeople />}
          renderItem={({ item }) => (
            <PersonCard person={item} isSelected={item.id === selectedId} onPress={onSelect} />
          )}
        />
      ) : (
        <ScrollContent>
          {search.isTooShort ? (
            <SearchStatus>Type at least {MIN_SEARCH_LENGTH} characters.</SearchStatus>
          ) : (
            introduction
          )}
        </ScrollContent>
      )}
    </>
  );
}
