import { StackActions, useNavigation } from '@react-navigation/native';
import { formatTournamentTitle } from '../../domain/motionText.js';
import { useMotionDetail } from '../../hooks/library/useLibraryQueries';
import { useOpenMotion } from '../../hooks/library/useOpenMotion';
import SideBalance from '../balance/SideBalance';
import { ScrollContent, Section } from '../layout';
import OfflineBanner from '../library/OfflineBanner';
import { QueryContent, RetryBanner, Row, RowGroup } from '../ui';
import WatchRoundButton from '../videos/WatchRoundButton';
import MotionActions from './MotionActions';
import MotionCard from './MotionCard';
import MotionHero from './MotionHero';

function TournamentLinks({ title, motions }) {
  const navigation = useNavigation();
  return (
    <Section title={title}>
      <RowGroup>
        {motions.map(({ id, tournamentId, tournamentName, year, roundLabel }) => (
          <Row
            key={id}
            role="link"
            icon="trophy-outline"
            iconColor="gold"
            label={formatTournamentTitle(tournamentName, year)}
            description={roundLabel}
            onPress={() =>
              navigation.dispatch(StackActions.push('TournamentRounds', { tournamentId }))
            }
          />
        ))}
      </RowGroup>
    </Section>
  );
}

/** A library motion with all that is known of it. `preview` shows until, or unless, that loads. */
export default function MotionDetail({ motionId, preview, highlight }) {
  const query = useMotionDetail(motionId);
  const openMotion = useOpenMotion();
  const motion = query.data ?? preview;
  if (!motion) {
    return (
      <ScrollContent>
        <QueryContent query={query} skeletonCardCount={2} />
      </ScrollContent>
    );
  }

  const { alsoSetAt = [], similar = [], balance, videoId } = motion;
  return (
    <ScrollContent>
      <MotionHero motion={motion} highlight={highlight} />
      <MotionActions motion={motion} />
      {videoId && <WatchRoundButton videoId={videoId} />}
      <TournamentLinks title="Set at" motions={[motion]} />
      {motion.isCached && <OfflineBanner onRetry={query.refetch} />}
      {query.isLoadingError && (
        <RetryBanner
          error={query.error}
          message="Couldn't load results and similar motions."
          onRetry={query.refetch}
        />
      )}
      {balance && <SideBalance balance={balance} />}
      {alsoSetAt.length > 0 && <TournamentLinks title="Also set at" motions={alsoSetAt} />}
      {similar.length > 0 && (
        <Section title="Similar motions">
          {similar.map((other) => (
            <MotionCard key={other.id} motion={other} onPress={openMotion} />
          ))}
        </Section>
      )}
    </ScrollContent>
  );
}
