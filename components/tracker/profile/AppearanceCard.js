import { StyleSheet, View } from 'react-native';
import { formatCount, joinDetails } from '../../../domain/display.js';
import { formatTournamentTitle } from '../../../domain/motionText.js';
import { isFinalWin } from '../../../domain/tracker/results.js';
import {
  formatOrdinal,
  formatRecord,
  formatSpeaks,
  MISSING_VALUE,
} from '../../../domain/tracker/statText.js';
import FacetBadges from '../../motions/FacetBadges';
import { Badge, Button, Card, StatStrip, Typography } from '../../ui';
import listJudgingStats from './listJudgingStats';
import RoundRow from './RoundRow';

function listDebatingStats(appearance) {
  const { teamPoints, avgSpeaks, speakerRank } = appearance;
  return [
    teamPoints === null
      ? { label: 'Record', value: formatRecord(appearance) }
      : { label: 'Team points', value: teamPoints },
    { label: 'Speaks', value: formatSpeaks(avgSpeaks) },
    { label: 'Speaker rank', value: speakerRank ? formatOrdinal(speakerRank) : MISSING_VALUE },
  ];
}

function FurthestRoundBadge({ lastEntry }) {
  if (isFinalWin(lastEntry)) {
    return <Badge tone="teal" icon="trophy" label={`Won the ${lastEntry.roundLabel}`} />;
  }
  if (!lastEntry.isOutround) return <Badge label="Preliminary rounds" />;
  return <Badge tone="accent" icon="ribbon-outline" label={lastEntry.roundLabel} />;
}

/** One tournament of a career. Expanding it lists its round `entries`. */
export default function AppearanceCard({ appearance, entries, isExpanded, onToggle }) {
  const { tournamentName, year, format, team, institution } = appearance;
  const isJudge = appearance.role === 'Judge';
  return (
    <Card testID="appearance-card">
      <View>
        <Typography role="heading" aria-level={3} variant="cardTitle">
          {formatTournamentTitle(tournamentName, year)}
        </Typography>
        <Typography variant="caption" color="secondary">
          {joinDetails([isJudge ? 'Judge' : team, institution])}
        </Typography>
      </View>
      <FacetBadges format={format}>
        {entries.length > 0 && <FurthestRoundBadge lastEntry={entries.at(-1)} />}
      </FacetBadges>
      <StatStrip
        stats={isJudge ? listJudgingStats(appearance.judging) : listDebatingStats(appearance)}
      />
      {entries.length > 0 && (
        <View style={styles.rounds}>
          <Button
            isCompact
            variant="plain"
            icon={isExpanded ? 'chevron-up' : 'chevron-down'}
            label={isExpanded ? 'Hide rounds' : `Show ${formatCount(entries.length, 'round')}`}
            aria-expanded={isExpanded}
            onPress={onToggle}
          />
          {isExpanded && entries.map((entry, index) => <RoundRow key={index} entry={entry} />)}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ rounds: { marginTop: -4, marginBottom: -10 } });
