import { Columns, Page, ScrollContent } from '../../components/layout';
import SlotResults from '../../components/practice/summary/SlotResults';
import SummaryActions from '../../components/practice/summary/SummaryActions';
import SummaryMotion from '../../components/practice/summary/SummaryMotion';
import SummaryOverview from '../../components/practice/summary/SummaryOverview';
import { Banner, Button, EmptyState, QueryContent } from '../../components/ui';
import { useRoundStore } from '../../context/PracticeContext';
import { getUndoableAction } from '../../domain/timer/undo.js';
import useOpenSetup from '../../hooks/practice/setup/useOpenSetup';
import { useRoundSummary } from '../../hooks/practice/usePastRounds';
import { useRoundValue } from '../../hooks/practice/useRound';
import useGoBack from '../../hooks/navigation/useGoBack';
import useIsTablet from '../../hooks/layout/useIsTablet';

export default function PracticeSummaryScreen({ navigation, route }) {
  const { roundId } = route.params;
  const isTablet = useIsTablet();
  const query = useRoundSummary(roundId);
  const { dispatchAction } = useRoundStore();
  const canUndo = useRoundValue(
    (round) => round.id === roundId && Boolean(getUndoableAction(round)),
  );
  const openSetup = useOpenSetup();
  const goBack = useGoBack();

  function undoFinish() {
    dispatchAction('undo');
    navigation.replace('PracticeTimer');
  }
  function renderSummary(summary) {
    if (!summary) {
      return (
        <EmptyState
          icon="help-circle-outline"
          title="Round not found"
          message="A round is kept only on the device that timed it."
        />
      );
    }
    return (
      <Columns
        start={
          <>
            {canUndo && (
              <Banner
                icon="flag-outline"
                message="Finished too soon?"
                action={{ label: 'Undo', onPress: undoFinish }}
              />
            )}
            <SummaryOverview summary={summary} />
            {isTablet && <SummaryMotion summary={summary} />}
          </>
        }
        end={
          <>
            <SlotResults summary={summary} />
            {!isTablet && <SummaryMotion summary={summary} />}
            <SummaryActions summary={summary} onDeleted={goBack} />
          </>
        }
      />
    );
  }
  return (
    <Page title="Summary" footer={<Button label="Back to Practice" onPress={openSetup} />}>
      <ScrollContent isWide>
        <QueryContent query={query}>{renderSummary}</QueryContent>
      </ScrollContent>
    </Page>
  );
}
