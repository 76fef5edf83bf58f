import { CardList, Page } from '../../components/layout';
import OfflineBanner from '../../components/library/OfflineBanner';
import SourceGroup from '../../components/more/SourceGroup';
import { EmptyState, QueryContent, Typography } from '../../components/ui';
import { formatCount } from '../../domain/display.js';
import { groupSourcesByCredit } from '../../domain/sourceCredits.js';
import { useLibrarySummary } from '../../hooks/library/useLibraryQueries';

export default function SourcesScreen({ navigation }) {
  const query = useLibrarySummary();
  const { sources = [], motionCount, isCached } = query.data ?? {};

  const header = sources.length > 0 && (
    <>
      {isCached && <OfflineBanner onRetry={query.refetch} />}
      <Typography color="secondary">
        The library holds {formatCount(motionCount, 'motion')} from{' '}
        {formatCount(sources.length, 'source')}. A motion that several sources supplied counts for
        each of them.
      </Typography>
    </>
  );
  const empty = (
    <EmptyState
      icon="library-outline"
      title="The library is empty"
      action={{ label: 'Contribute a tab', onPress: () => navigation.navigate('Contribute') }}
    />
  );
  return (
    <Page title="Sources and credits">
      <CardList
        tabIndex={0}
        data={groupSourcesByCredit(sources)}
        keyExtractor={({ credit }) => credit ?? ''}
        header={header}
        renderItem={({ item }) => <SourceGroup {...item} />}
        onRefresh={query.refetch}
        ListEmptyComponent={<QueryContent query={query}>{() => empty}</QueryContent>}
      />
    </Page>
  );
}
