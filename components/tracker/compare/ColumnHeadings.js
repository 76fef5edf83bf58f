import { StyleSheet, View } from 'react-native';
import useOpenProfile from '../../../hooks/tracker/useOpenProfile';
import useHasLargeText from '../../../hooks/layout/useHasLargeText';
import { Card, Typography } from '../../ui';
import Monogram from '../Monogram';

function ColumnHeading({ person: { id, name, institution }, align }) {
  const openProfile = useOpenProfile();
  return (
    <Card role="link" onPress={() => openProfile(id)} style={align === 'center' && styles.column}>
      <Monogram name={name} />
      <View style={styles.text}>
        <Typography variant="label" align={align}>
          {name}
        </Typography>
        <Typography variant="caption" color="faint" align={align}>
          {institution}
        </Typography>
      </View>
    </Card>
  );
}

/** With large text, the headings stack, and each is aligned to the side of its column. */
export default function ColumnHeadings({ people }) {
  const isStacked = useHasLargeText();
  return (
    <View style={[styles.headings, !isStacked && styles.row]}>
      <ColumnHeading person={people[0]} align={isStacked ? 'left' : 'center'} />
      <ColumnHeading person={people[1]} align={isStacked ? 'right' : 'center'} />
    </View>
  );
}

const styles = StyleSheet.create({
  headings: { gap: 10 },
  row: { flexDirection: 'row' },
  column: { flex: 1, alignItems: 'center', paddingHorizontal: 6 },
  text: { alignSelf: 'stretch', gap: 2 },
});
