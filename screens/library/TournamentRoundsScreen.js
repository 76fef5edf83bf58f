import { Page } from '../../components/layout';
import TournamentRounds from '../../components/tournaments/TournamentRounds';

export default function TournamentRoundsScreen({ navigation, route }) {
  return (
    <Page title="Tournament">
      <TournamentRounds
        tournamentId={route.params.tournamentId}
        roundLabel={route.params.round}
        onShowAllRounds={() => navigation.setParams({ round: undefined })}
      />
    </Page>
  );
}
