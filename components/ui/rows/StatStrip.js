import { useWindowDimensions, View } from 'react-native';
import createThemedStyles from '../../../styles/createThemedStyles';
import Typography from '../text/Typography';

// Past this, a label no longer fits an equal column, so the columns take their own width and wrap.
const MAX_EQUAL_COLUMN_FONT_SCALE = 1.15;

/** Equal columns of `stats`, each { label, value }, split by thin rules. */
export default function StatStrip({ stats }) {
  const styles = useStyles();
  const hasEqualColumns = useWindowDimensions().fontScale <= MAX_EQUAL_COLUMN_FONT_SCALE;
  return (
    <View style={styles.strip}>
      {stats.map(({ label, value }, index) => (
        <View
          key={label}
          accessible
          style={
            hasEqualColumns ? [styles.column, index > 0 && styles.divided] : styles.wrappingColumn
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
