import { formatCount, joinDetails } from '../../domain/display.js';
import { formatTournamentTitle } from '../../domain/motionText.js';
import { useTournamentRounds } from '../../hooks/library/useLibraryQueries';
import { useOpenMotion } from '../../hooks/library/useOpenMotion';
import { CardList, Section } from '../layout';
import OfflineBanner from '../library/OfflineBanner';
import FacetBadges from '../motions/FacetBadges';
import { Button, Card, EmptyState, QueryContent, Typography } from '../ui';
import RoundMotion from './RoundMotion';

// One row a motion, since a collection without rounds puts thousands of motions in one.
function flattenRounds(rounds) {
  const unlabelledTitle = rounds.length > 1 ? 'Round not known' : 'Motions';
  return rounds.flatMap(({ label, motions }) =>
    motions.map((motion, index) => ({
      id: motion.id,
      motion,
      roundTitle: index === 0 ? label || unlabelledTitle : null,
    })),
  );
}

function TournamentHeading({ tournament, rounds }) {
  const { name, year, format, level, region, motionCount } = tournament;
  const roundCount = rounds.filter((round) => round.label).length;
  return (
    <Card variant="hero">
      <FacetBadges format={format} level={level} region={region} />
      <Typography role="heading" aria-level={2} variant="display">
        {formatTournamentTitle(name, year)}
      </Typography>
      <Typography variant="label" color="secondary">
        {joinDetails([
          roundCount > 0 && formatCount(roundCount, 'round'),
          formatCount(motionCount, 'motion'),
        ])}
      </Typography>
    </Card>
  );
}

function NoRounds() {
  return (
    <EmptyState
      icon="eye-off-outline"
      title="No motions published"
      message="This tournament's tab shows results, but not its motions."
    />
  );
}

/** With a `roundLabel` that the tournament has, shows only that round until `onShowAllRounds`. */
export default function TournamentRounds({ tournamentId, roundLabel, onShowAllRounds }) {
  const query = useTournamentRounds(tournamentId);
  const openMotion = useOpenMotion();
  const { tournament, items: rounds = [], isCached } = query.data ?? {};
  const linkedRound = rounds.find((round) => round.label === roundLabel);

  function renderRow({ item: { motion, roundTitle } }) {
    const card = <RoundMotion motion={motion} onPress={openMotion} />;
    return roundTitle ? <Section title={roundTitle}>{card}</Section> : card;
  }
  const header = tournament && (
    <>
      {isCached && <OfflineBanner onRetry={query.refetch} />}
      <TournamentHeading tournament={tournament} rounds={rounds} />
      {linkedRound && (
        <Button isCompact variant="outline" label="Show all rounds" onPress={onShowAllRounds} />
      )}
    </>
  );
  return (
    <CardList
      testID="tournament-rounds"
      data={flattenRounds(linkedRound ? [linkedRound] : rounds)}
      initialNumToRender={12}
      header={header}
      renderItem={renderRow}
      onRefresh={query.refetch}
      ListEmptyComponent={<QueryContent query={query}>{() => <NoRounds />}</QueryContent>}
    />
  );
}
