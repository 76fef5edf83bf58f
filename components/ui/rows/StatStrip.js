import { View } from 'react-native';
import useHasLargeText from '../../../hooks/layout/useHasLargeText';
import createThemedStyles from '../../../styles/createThemedStyles';
import Typography from '../text/Typography';

/** Equal columns of `stats`, each { label, value }, split by thin rules. Large text wraps them. */
export default function StatStrip({ stats }) {
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  return (
    <View style={styles.strip}>
      {stats.map(({ label, value }, index) => (
        <View
          key={label}
          accessible
          style={
            hasLargeText ? styles.wrappingColumn : [styles.column, index > 0 && styles.divided]
          }
        >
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
  strip: { flexDirection: 'row', flexWrap: 'wrap', rowGap: 12, alignSelf: 'stretch' },
  column: { flex: 1, gap: 2, paddingHorizontal: 4 },
  wrappingColumn: { flexGrow: 1, maxWidth: '100%', paddingHorizontal: 8 },
  divided: { borderLeftWidth: 1, borderLeftColor: colors.hairline },
}));
