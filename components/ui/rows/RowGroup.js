import { Children } from 'react';
import { View } from 'react-native';
import createThemedStyles from '../../../styles/createThemedStyles';
import { RADII } from '../../../styles/metrics';

/** A grouped card with hairlines between its rows. */
export default function RowGroup({ children }) {
  const styles = useStyles();
  return (
    <View style={styles.group}>
      {Children.toArray(children).map((row, index) => (
        <View key={row.key} style={index > 0 && styles.divided}>
          {row}
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  group: {
    borderRadius: RADII.group,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  divided: { borderTopWidth: 1, borderTopColor: colors.hairline },
}));
