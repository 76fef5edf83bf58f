import { formatCount, joinDetails } from '../../../domain/display.js';
import { BP_POSITION_NAMES } from '../../../domain/positions.js';
import { getSuccessRate } from '../../../domain/tracker/breakdowns.js';
import { formatPoints, formatRecord, formatSpeaks } from '../../../domain/tracker/statText.js';
import { Section } from '../../layout';
import BarList from '../charts/BarList';

function createResultBar(group) {
  const { name, rounds, pointsPerRound, avgSpeaks } = group;
  return {
    id: name,
    label: BP_POSITION_NAMES[name] ?? name,
    valueText: pointsPerRound === null ? formatRecord(group) : formatPoints(pointsPerRound),
    sampleText: joinDetails([
      formatCount(rounds, 'round'),
      avgSpeaks !== null && `${formatSpeaks(avgSpeaks)} speaks`,
    ]),
    fraction: getSuccessRate(group),
  };
}

/** Charts the `positions` or `topics` of a format summary. */
export default function ResultBreakdown({ title, groups, children }) {
  if (groups.length === 0) return null;
  const caption =
    groups[0].pointsPerRound === null
      ? 'Wins and losses in preliminary rounds'
      : 'Points a preliminary round, out of 3';
  return (
    <Section title={title}>
      <BarList caption={caption} bars={groups.map(createResultBar)} />
      {children}
    </Section>
  );
}
