import { memo } from 'react';
import { formatCount, joinDetails } from '../../domain/display.js';
import { formatTournamentTitle } from '../../domain/motionText.js';
import FacetBadges from '../motions/FacetBadges';
import { Card, Typography } from '../ui';

function TournamentCard({ tournament, isSelected, onPress }) {
  const { id, name, year, region, format, level, motionCount } = tournament;
  return (
    <Card
      role="link"
      testID="tournament-card"
      aria-current={isSelected}
      isSelected={isSelected}
      onPress={() => onPress(id)}
    >
      <Typography variant="cardTitle">{formatTournamentTitle(name, year)}</Typography>
      <FacetBadges format={format} level={level}>
        <Typography variant="caption" color="faint">
          {joinDetails([region, formatCount(motionCount, 'motion')])}
        </Typography>
      </FacetBadges>
    </Card>
  );
}

export default memo(TournamentCard);
