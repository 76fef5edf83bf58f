import { useCallback } from 'react';
import { EmptyPane, Page, PagedList, SearchBar, SplitView } from '../../components/layout';
import OfflineBanner from '../../components/library/OfflineBanner';
import NoTournaments from '../../components/tournaments/NoTournaments';
import TournamentCard from '../../components/tournaments/TournamentCard';
import TournamentRounds from '../../components/tournaments/TournamentRounds';
import { ListStatus } from '../../components/ui';
import { formatCount } from '../../domain/display.js';
import { useTournamentSearch } from '../../hooks/library/useLibraryQueries';
import useIsTablet from '../../hooks/layout/useIsTablet';
import useSearchText from '../../hooks/useSearchText';

export default function TournamentsScreen({ navigation, route }) {
  const isTablet = useIsTablet();
  const { text, setText, searchText } = useSearchText();
  const query = useTournamentSearch(searchText);
  const selectedId = route.params?.selectedId || query.items[0]?.id;

  function changeText(nextText) {
    setText(nextText);
    if (route.params?.selectedId) navigation.setParams({ selectedId: undefined });
  }
  const selectTournament = useCallback(
    (tournamentId) =>
      isTablet
        ? navigation.setParams({ selectedId: tournamentId })
        : navigation.push('TournamentRounds', { tournamentId }),
    [isTablet, navigation],
  );

  const header = query.total > 0 && (
    <>
      {query.data.pages.some((page) => page.isCached) && <OfflineBanner onRetry={query.refetch} />}
      <ListStatus>{formatCount(query.total, 'tournament')}</ListStatus>
    </>
  );
  const list = (
    <>
      <SearchBar
        label="Search tournaments"
        placeholder="Search by name or year"
        value={text}
        onChangeText={changeText}
      />
      <PagedList
        query={query}
        header={header}
        empty={
          <NoTournaments isSearching={searchText !== ''} onClearSearch={() => changeText('')} />
        }
        renderItem={({ item }) => (
          <TournamentCard
            tournament={item}
            isSelected={isTablet && item.id === selectedId}
            onPress={selectTournament}
          />
        )}
      />
    </>
  );
  const detail = selectedId ? (
    <TournamentRounds key={selectedId} tournamentId={selectedId} />
  ) : (
    <EmptyPane icon="trophy-outline" />
  );
  return (
    <Page title="Tournaments">
      <SplitView list={list} detail={detail} />
    </Page>
  );
}
