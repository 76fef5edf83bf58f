import { usePeopleSearch, usePersonStats } from '../../../hooks/tracker/usePeopleQueries';
import useSearchText from '../../../hooks/useSearchText';
import { EmptyState } from '../../ui';
import PeopleSearch from '../PeopleSearch';

function excludePerson(query, personId) {
  const items = query.items.filter(({ id }) => id !== personId);
  return { ...query, items, total: query.total - (query.items.length - items.length) };
}

/** Chooses the debater to compare with the person `excludedId`. */
export default function DebaterPicker({ excludedId, onSelect }) {
  const search = useSearchText();
  const query = usePeopleSearch(search.searchText, 'Debater');
  const name = usePersonStats(excludedId).data?.person.name;
  const introduction = (
    <EmptyState
      icon="git-compare-outline"
      title="Choose a second debater"
      message={name && `Search for someone to compare with ${name}.`}
    />
  );
  return (
    <PeopleSearch
      autoFocus
      label="Search for a second debater"
      search={search}
      query={excludePerson(query, excludedId)}
      introduction={introduction}
      onSelect={onSelect}
    />
  );
}
