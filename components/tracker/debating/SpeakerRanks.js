import { formatTournamentTitle } from '../../../domain/motionText.js';
import {
  formatSpeakerRank,
  formatSpeaks,
  formatSpeechCount,
} from '../../../domain/tracker/statText.js';
import { Section } from '../../layout';
import BarList from '../charts/BarList';

function createRankBar(appearance) {
  const { id, tournamentName, year, speakerRank, speakerCount, avgSpeaks, speeches } = appearance;
  return {
    id,
    label: formatTournamentTitle(tournamentName, year),
    valueText: formatSpeakerRank(appearance),
    sampleText: `${formatSpeaks(avgSpeaks)} over ${formatSpeechCount(speeches)}`,
    fraction: speakerCount ? Math.max(1 - (speakerRank - 1) / speakerCount, 0) : null,
  };
}

export default function SpeakerRanks({ appearances }) {
  const bars = appearances.filter(({ speakerRank }) => speakerRank).map(createRankBar);
  if (bars.length === 0) return null;
  return (
    <Section title="Rank in the field">
      <BarList caption="Place on each speaker tab. Longer is better." color="accent" bars={bars} />
    </Section>
  );
}
