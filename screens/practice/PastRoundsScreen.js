import { useState } from 'react';
import { CardList, Page, ScrollContent, SplitView } from '../../components/layout';
import PastRoundCard from '../../components/practice/summary/PastRoundCard';
import SlotResults from '../../components/practice/summary/SlotResults';
import SummaryActions from '../../components/practice/summary/SummaryActions';
import SummaryMotion from '../../components/practice/summary/SummaryMotion';
import SummaryOverview from '../../components/practice/summary/SummaryOverview';
import { EmptyState, QueryContent } from '../../components/ui';
import useOpenSetup from '../../hooks/practice/setup/useOpenSetup';
import { usePastRounds } from '../../hooks/practice/usePastRounds';
import useIsTablet from '../../hooks/layout/useIsTablet';

function NoPastRounds() {
  const openSetup = useOpenSetup();
  return (
    <EmptyState
      icon="timer-outline"
      title="No rounds yet"
      message="Rounds you finish are kept here, on this device."
      action={{ label: 'Set up a round', onPress: openSetup }}
    />
  );
}

export default function PastRoundsScreen({ navigation }) {
  const isTablet = useIsTablet();
  const query = usePastRounds();
  const [pressedId, setPressedId] = useState(null);
  const summaries = query.data ?? [];
  const selectedSummary = summaries.find(({ id }) => id === pressedId) ?? summaries[0];

  function openRound(roundId) {
    if (isTablet) setPressedId(roundId);
    else navigation.navigate('PracticeSummary', { roundId });
  }
  if (!selectedSummary) {
    return (
      <Page title="Past rounds">
        <ScrollContent>
          <QueryContent query={query}>{() => <NoPastRounds />}</QueryContent>
        </ScrollContent>
      </Page>
    );
  }
  return (
    <Page title="Past rounds">
      <SplitView
        list={
          <CardList
            data={summaries}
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
          <ScrollContent key={selectedSummary.id}>
            <SummaryOverview summary={selectedSummary} />
            <SlotResults summary={selectedSummary} />
            <SummaryMotion summary={selectedSummary} />
            <SummaryActions summary={selectedSummary} />
          </ScrollContent>
        }
      />
    </Page>
  );
}
