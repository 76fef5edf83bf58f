import { Page } from '../../components/layout';
import TournamentRounds from '../../components/tournaments/TournamentRounds';

export default function TournamentRoundsScreen({ route }) {
  return (
    <Page title="Tournament">
      <TournamentRounds tournamentId={route.params.tournamentId} />
    </Page>
  );
}
