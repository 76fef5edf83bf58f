import { useNavigation } from '@react-navigation/native';
import { formatTournamentTitle } from '../../domain/motionText.js';
import { useMotionDetail } from '../../hooks/library/useLibraryQueries';
import MotionActions from '../motions/MotionActions';
import MotionHero from '../motions/MotionHero';
import { Card, Row, RowGroup, Typography } from '../ui';

function MotionText({ text }) {
  return (
    <Card variant="hero">
      <Typography selectable variant="motion">
        {text}
      </Typography>
    </Card>
  );
}

function LibraryMotion({ motionId, motionText }) {
  const { data: motion } = useMotionDetail(motionId);
  if (!motion) return <MotionText text={motionText} />;
  return (
    <>
      <MotionHero motion={motion} />
      <MotionActions motion={motion} />
    </>
  );
}

/** The motion that a video debates, and the link to its tournament, as far as they are known. */
export default function VideoMotion({ video }) {
  const navigation = useNavigation();
  const { motionId, motionText, tournamentId, tournamentName, year } = video;
  return (
    <>
      {motionId && <LibraryMotion motionId={motionId} motionText={motionText} />}
      {!motionId && motionText && <MotionText text={motionText} />}
      {tournamentId && (
        <RowGroup>
          <Row
            role="link"
            icon="trophy-outline"
            iconColor="gold"
            label={formatTournamentTitle(tournamentName, year)}
            description="Every round's motion"
            onPress={() => navigation.push('TournamentRounds', { tournamentId })}
          />
        </RowGroup>
      )}
    </>
  );
}
