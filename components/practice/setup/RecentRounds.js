import { useNavigation } from '@react-navigation/native';
import { usePastRounds } from '../../../hooks/practice/usePastRounds';
import { Section } from '../../layout';
import { Button } from '../../ui';
import PastRoundCard from '../summary/PastRoundCard';

const RECENT_ROUND_COUNT = 3;

export default function RecentRounds() {
  const navigation = useNavigation();
  const { data: summaries = [] } = usePastRounds(RECENT_ROUND_COUNT);
  if (summaries.length === 0) return null;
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
