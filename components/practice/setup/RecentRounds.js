import { useNavigation } from '@react-navigation/native';
import { usePastRounds } from '../../../hooks/practice/usePastRounds';
import { Section } from '../../layout';
import { Button, Row, RowGroup } from '../../ui';
import PastRoundCard from '../summary/PastRoundCard';

const RECENT_ROUND_COUNT = 3;

export default function RecentRounds() {
  const navigation = useNavigation();
  const { data: summaries } = usePastRounds(RECENT_ROUND_COUNT);
  if (!summaries) return null;
  if (summaries.length === 0) {
    return (
      <Section title="Past rounds">
        <RowGroup>
          <Row
            icon="time-outline"
            iconColor="faint"
            label="No rounds yet"
            description="Finish one and its times will be kept here."
          />
        </RowGroup>
      </Section>
    );
  }
  return (
    <Section
      title="Past rounds"
      action={
        <Button
          isCompact
          variant="plain"
          label="See all"
          onPress={() => navigation.navigate('PastRounds')}
        />
      }
    >
      {summaries.map((summary) => (
        <PastRoundCard
          key={summary.id}
          summary={summary}
          onPress={() => navigation.navigate('PracticeSummary', { roundId: summary.id })}
        />
      ))}
    </Section>
  );
}
