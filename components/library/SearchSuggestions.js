import { useNavigation } from '@react-navigation/native';
import { formatCount, formatNumber } from '../../domain/display.js';
import { formatTournamentTitle } from '../../domain/motionText.js';
import { WrapRow } from '../layout';
import { Banner, Chip, Row, RowGroup } from '../ui';

/** What a strict search left out, each one tap away. */
export default function SearchSuggestions({ search, suggestions }) {
  const navigation = useNavigation();
  if (search.motionQuery.searchIn) {
    const action = { label: 'Search motions', onPress: () => search.setSearchIn(undefined) };
    return <Banner tone="teal" message="Matches in infoslides" action={action} />;
  }
  if (!suggestions) return null;

  const { didYouMean, relatedForms, infoslideCount, tournaments } = suggestions;
  const hasChips = Boolean(didYouMean) || relatedForms.length > 0 || infoslideCount > 0;
  return (
    <>
      {hasChips && (
        <WrapRow>
          {didYouMean && (
            <Chip
              isSelected
              label={`Did you mean “${didYouMean}”?`}
              onPress={() => search.changeText(didYouMean)}
            />
          )}
          {relatedForms.map(({ word, q, count }) => (
            <Chip
              key={q}
              icon="search"
              label={word}
              detail={formatNumber(count)}
              onPress={() => search.changeText(q)}
            />
          ))}
          {infoslideCount > 0 && (
            <Chip
              icon="information-circle-outline"
              label={`${formatNumber(infoslideCount)} more in infoslides`}
              onPress={() => search.setSearchIn('infoslides')}
            />
          )}
        </WrapRow>
      )}
      {tournaments.length > 0 && (
        <RowGroup>
          {tournaments.map(({ id, name, year, motionCount }) => (
            <Row
              key={id}
              role="link"
              icon="trophy-outline"
              iconColor="gold"
              label={formatTournamentTitle(name, year)}
              description={formatCount(motionCount, 'motion')}
              onPress={() => navigation.navigate('TournamentRounds', { tournamentId: id })}
            />
          ))}
        </RowGroup>
      )}
    </>
  );
}
