import { useState } from 'react';
import { CardList, Page, ScrollContent, SplitView } from '../../components/layout';
import PastRoundCard from '../../components/practice/summary/PastRoundCard';
import SlotResults from '../../components/practice/summary/SlotResults';
import SummaryActions from '../../components/practice/summary/SummaryActions';
import SummaryOverview from '../../components/practice/summary/SummaryOverview';
import { EmptyState, QueryContent } from '../../components/ui';
import useOpenSetup from '../../hooks/practice/setup/useOpenSetup';
import { usePastRounds } from '../../hooks/practice/usePastRounds';
import useIsTablet from '../../hooks/useIsTablet';

export default function PastRoundsScreen({ navigation }) {
  const isTablet = useIsTablet();
  const query = usePastRounds();
  const openSetup = useOpenSetup();
  const [pressedId, setPressedId] = useState(null);
  const summaries = query.data ?? [];
  const selectedSummary = summaries.find(({ id }) => id === pressedId) ?? summaries[0];

  function openRound(roundId) {
    if (isTablet) setPressedId(roundId);
    else navigation.navigate('PracticeSummary', { roundId });
  }
  const emptyState = (
    <EmptyState
      icon="timer-outline"
      title="No rounds yet"
      message="Rounds you finish are kept here, on this device."
      action={{ label: 'Set up a round', onPress: openSetup }}
    />
  );
  return (
    <Page title="Past rounds">
      <SplitView
        list={
          <CardList
            data={summaries}
            ListEmptyComponent={<QueryContent query={query}>{() => emptyState}</QueryContent>}
            renderItem={({ item }) => (
              <PastRoundCard
                summary={item}
                isSelected={isTablet && item === selectedSummary}
                onPress={() => openRound(item.id)}
              />
            )}
          />
        }
        detail={
          selectedSummary && (
            <ScrollContent key={selectedSummary.id}>
              <SummaryOverview summary={selectedSummary} />
              <SlotResults summary={selectedSummary} />
              <SummaryActions summary={selectedSummary} />
            </ScrollContent>
          )
        }
      />
    </Page>
  );
}
