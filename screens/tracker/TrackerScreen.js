import { EmptyPane, Page, SplitView } from '../../components/layout';
import PeopleSearch from '../../components/tracker/PeopleSearch';
import PersonProfile from '../../components/tracker/profile/PersonProfile';
import TrackerGate from '../../components/tracker/TrackerGate';
import TrackerIntroduction from '../../components/tracker/TrackerIntroduction';
import { usePeopleSearch } from '../../hooks/tracker/usePeopleQueries';
import useIsTablet from '../../hooks/layout/useIsTablet';
import useSearchText from '../../hooks/useSearchText';

function PeopleBrowser({ navigation, route }) {
  const isTablet = useIsTablet();
  const search = useSearchText();
  const query = usePeopleSearch(search.searchText);
  const people = search.searchText ? query.items : [];
  const selectedPerson = people.find(({ id }) => id === route.params?.selectedId) ?? people[0];

  function selectPerson(personId) {
    if (isTablet) navigation.setParams({ selectedId: personId });
    else navigation.navigate('PersonProfile', { personId });
  }
  const list = (
    <PeopleSearch
      label="Search debaters and judges"
      search={search}
      query={query}
      introduction={<TrackerIntroduction />}
      selectedId={isTablet ? selectedPerson?.id : undefined}
      onSelect={selectPerson}
    />
  );
  const detail = selectedPerson ? (
    <PersonProfile key={selectedPerson.id} personId={selectedPerson.id} />
  ) : (
    <EmptyPane icon="person-outline" />
  );
  return <SplitView list={list} detail={detail} />;
}

export default function TrackerScreen({ navigation, route }) {
  return (
    <Page title="Tracker">
      <TrackerGate>
        <PeopleBrowser navigation={navigation} route={route} />
      </TrackerGate>
    </Page>
  );
}
