import { useNavigation } from '@react-navigation/native';
import { Button, Row, RowGroup } from '../ui';

/** What a refused link offers instead: the site's tournaments, or the one already imported. */
export default function RefusalOptions({ error, onChooseUrl }) {
  const navigation = useNavigation();
  const { choices, tournamentId } = error.details;
  if (choices) {
    return (
      <RowGroup>
        {choices.map(({ name, url }) => (
          <Row key={url} label={name} onPress={() => onChooseUrl(url)} />
        ))}
      </RowGroup>
    );
  }
  if (!tournamentId) return null;
  return (
    <Button
      isCompact
      variant="outline"
      label="View tournament"
      onPress={() => navigation.push('TournamentRounds', { tournamentId })}
    />
  );
}
