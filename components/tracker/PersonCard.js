import { StyleSheet, View } from 'react-native';
import { formatLatestAppearance } from '../../domain/tracker/statText.js';
import { Card, Typography } from '../ui';
import Monogram from './Monogram';
import RoleBadges from './RoleBadges';

export default function PersonCard({ person, isSelected, onPress }) {
  return (
    <Card
      role="link"
      testID="person-card"
      aria-current={isSelected}
      isSelected={isSelected}
      onPress={() => onPress(person.id)}
      style={styles.card}
    >
      <Monogram name={person.name} />
      <View style={styles.details}>
        <View>
          <Typography variant="cardTitle">{person.name}</Typography>
          <Typography variant="caption" color="secondary">
            {person.institution || formatLatestAppearance(person)}
          </Typography>
        </View>
        <RoleBadges person={person} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: 14 },
  details: { flex: 1, gap: 8 },
});
