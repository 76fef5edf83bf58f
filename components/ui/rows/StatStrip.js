import { View } from 'react-native';
import createThemedStyles from '../../../styles/createThemedStyles';
import Typography from '../text/Typography';

/** Equal columns of `stats`, each { label, value }, split by thin rules. */
export default function StatStrip({ stats }) {
  const styles = useStyles();
  return (
    <View style={styles.strip}>
      {stats.map(({ label, value }, index) => (
        <View key={label} accessible style={[styles.column, index > 0 && styles.divided]}>
          <Typography variant="title" align="center">
            {value}
          </Typography>
          <Typography variant="caption" color="faint" align="center">
            {label}
          </Typography>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  strip: { flexDirection: 'row', alignSelf: 'stretch' },
  column: { flex: 1, gap: 2, paddingHorizontal: 4 },
  divided: { borderLeftWidth: 1, borderLeftColor: colors.hairline },
}));
