import { formatCount } from '../../../domain/display.js';
import { Section } from '../../layout';
import HeadlineStat from '../HeadlineStat';
import listJudgingStats from './listJudgingStats';

export default function JudgingRecord({ stats }) {
  const tournamentCount = stats.appearances.filter(({ role }) => role === 'Judge').length;
  return (
    <Section title="Judging">
      <HeadlineStat
        label="Rounds judged"
        value={stats.roundsJudged}
        caption={`At ${formatCount(tournamentCount, 'tournament')}`}
        stats={listJudgingStats(stats.judging)}
      />
    </Section>
  );
}
