import { useCallback } from 'react';
import { Page, PagedList, SearchBar, SplitView } from '../../components/layout';
import OfflineBanner from '../../components/library/OfflineBanner';
import TournamentCard from '../../components/tournaments/TournamentCard';
import TournamentRounds from '../../components/tournaments/TournamentRounds';
import { EmptyState, Typography } from '../../components/ui';
import { formatCount } from '../../domain/display.js';
import { useTournamentSearch } from '../../hooks/library/useLibraryQueries';
import useIsTablet from '../../hooks/useIsTablet';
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
      {query.data.pages[0].isCached && <OfflineBanner onRetry={query.refetch} />}
      <Typography aria-live="polite" variant="chip" color="secondary">
        {formatCount(query.total, 'tournament')}
      </Typography>
    </>
  );
  const empty = searchText ? (
    <EmptyState
      icon="trophy-outline"
      title="No tournaments match"
      message="Try part of the name, or a year."
      action={{ label: 'Show all tournaments', onPress: () => changeText('') }}
    />
  ) : (
    <EmptyState
      icon="trophy-outline"
      title="No tournaments yet"
      action={{ label: 'Contribute a tab', onPress: () => navigation.navigate('Contribute') }}
    />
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
        empty={empty}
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
  return (
    <Page title="Tournaments">
      <SplitView
        list={list}
        detail={selectedId && <TournamentRounds key={selectedId} tournamentId={selectedId} />}
      />
    </Page>
  );
}
