import { StackActions, useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { Card, Typography } from '../../ui';
import Monogram from '../Monogram';

// Half of a phone's width must hold a long word of an institution's name.
const MAX_INSTITUTION_SCALE = 1.5;

export default function ColumnHeadings({ people }) {
  const navigation = useNavigation();
  return (
    <View style={styles.row}>
      {people.map(({ id, name, institution }, index) => (
        <Card
          key={index}
          role="link"
          onPress={() => navigation.dispatch(StackActions.push('PersonProfile', { personId: id }))}
          style={styles.column}
        >
          <Monogram name={name} />
          <View style={styles.text}>
            <Typography variant="heading" align="center">
              {name}
            </Typography>
            <Typography
              variant="caption"
              color="faint"
              align="center"
              maxFontSizeMultiplier={MAX_INSTITUTION_SCALE}
            >
              {institution}
            </Typography>
          </View>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 10 },
  column: { flex: 1, alignItems: 'center', paddingHorizontal: 10 },
  text: { alignSelf: 'stretch', gap: 2 },
});
