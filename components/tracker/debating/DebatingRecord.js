import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { FORMAT_LABELS } from '../../../domain/facets.js';
import { formatPoints, formatSpeaks, formatSpeechCount } from '../../../domain/tracker/statText.js';
import { Button } from '../../ui';
import FormatSelector from '../FormatSelector';
import HeadlineStat from '../HeadlineStat';
import ResultBreakdown from './ResultBreakdown';
import SpeakerRanks from './SpeakerRanks';
import SpeaksOverTime from './SpeaksOverTime';
import TeamResults from './TeamResults';
import WeakestTopic from './WeakestTopic';

function AverageSpeaks({ summary }) {
  const { format, avgSpeaks, speeches, placings } = summary;
  const resultStat = placings
    ? { label: 'Points a round', value: formatPoints(summary.pointsPerRound) }
    : { label: 'Wins', value: summary.wins };
  return (
    <HeadlineStat
      label={`Average speaks · ${FORMAT_LABELS[format]}`}
      value={formatSpeaks(avgSpeaks)}
      caption={
        speeches > 0 ? `${formatSpeechCount(speeches)} in preliminary rounds` : 'No scored speeches'
      }
      stats={[
        { label: 'Rounds', value: summary.roundsDebated },
        resultStat,
        { label: 'Breaks', value: `${summary.breaks} of ${summary.tournaments}` },
      ]}
    />
  );
}

/** A debater's statistics, one format at a time, since formats score on different scales. */
export default function DebatingRecord({ stats }) {
  const navigation = useNavigation();
  const [selectedFormat, setSelectedFormat] = useState(null);
  const summary = stats.formats.find(({ format }) => format === selectedFormat) ?? stats.formats[0];
  const appearances = stats.appearances.filter(
    ({ role, format }) => role === 'Debater' && format === summary.format,
  );
  const topicsBySampleSize = [...summary.topics].sort((left, right) => right.rounds - left.rounds);
  const weakestTopic = summary.topics.find(({ name }) => name === summary.weakestTopic);

  function openCompare() {
    navigation.dispatch(StackActions.push('Compare', { personId: stats.personId }));
  }
  return (
    <>
      <FormatSelector
        formats={stats.formats.map(({ format }) => format)}
        value={summary.format}
        onChange={setSelectedFormat}
      />
      <AverageSpeaks summary={summary} />
      <Button icon="git-compare-outline" label="Compare" onPress={openCompare} />
      <TeamResults summary={summary} />
      <SpeaksOverTime
        appearances={appearances}
        history={stats.history}
        speechCount={summary.speeches}
      />
      <SpeakerRanks appearances={appearances} />
      <ResultBreakdown title="By position" groups={summary.positions} />
      <ResultBreakdown title="By topic" groups={topicsBySampleSize}>
        {weakestTopic && <WeakestTopic topic={weakestTopic} />}
      </ResultBreakdown>
    </>
  );
}
