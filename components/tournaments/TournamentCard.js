import { memo } from 'react';
import { StyleSheet } from 'react-native';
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
      style={styles.card}
    >
      <Typography variant="cardTitle">{formatTournamentTitle(name, year)}</Typography>
      <Typography variant="caption" color="faint">
        {joinDetails([region, formatCount(motionCount, 'motion')])}
      </Typography>
      <FacetBadges format={format} level={level} style={styles.badges} />
    </Card>
  );
}

export default memo(TournamentCard);

const styles = StyleSheet.create({ card: { gap: 6 }, badges: { gap: 6, marginTop: 6 } });
