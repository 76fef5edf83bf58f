import { View } from 'react-native';
import useIsTablet from '../../hooks/layout/useIsTablet';
import usePaneFocus from '../../hooks/accessibility/usePaneFocus';
import createThemedStyles from '../../styles/createThemedStyles';

/** Shows `list` beside `detail` on a tablet. A phone shows `list`, or `detail` with `keepsDetail`. */
export default function SplitView({ list, detail, keepsDetail }) {
  const styles = useStyles();
  const isTablet = useIsTablet();
  const { listProps, detailProps } = usePaneFocus();
  const phoneListStyle = keepsDetail ? styles.hidden : styles.fill;
  return (
    <View style={styles.row}>
      <View style={isTablet ? styles.listPane : phoneListStyle} {...listProps}>
        {list}
      </View>
      {(isTablet || keepsDetail) && (
        <View role="region" aria-label="Details" style={styles.fill} {...detailProps}>
          {detail}
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flex: 1, flexDirection: 'row' },
  fill: { flex: 1 },
  hidden: { display: 'none' },
  listPane: { width: '46%', maxWidth: 520, borderRightWidth: 1, borderRightColor: colors.hairline },
}));
