import { StyleSheet, View } from 'react-native';
import { Typography } from '../../ui';
import Monogram from '../Monogram';
import RoleBadges from '../RoleBadges';

export default function ProfileHeading({ person }) {
  return (
    <View style={styles.heading}>
      <Monogram isLarge name={person.name} />
      <View style={styles.details}>
        <Typography role="heading" aria-level={2} variant="display">
          {person.name}
        </Typography>
        {person.institution !== '' && (
          <Typography variant="label" color="secondary">
            {person.institution}
          </Typography>
        )}
        <RoleBadges person={person} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', gap: 14, paddingBottom: 8 },
  details: { flex: 1, gap: 4 },
});
