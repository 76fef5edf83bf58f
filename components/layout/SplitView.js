import { View } from 'react-native';
import useIsTablet from '../../hooks/useIsTablet';
import usePaneFocus from '../../hooks/usePaneFocus';
import createThemedStyles from '../../styles/createThemedStyles';

/** Shows `list` alone on a phone, and beside `detail` on a tablet. */
export default function SplitView({ list, detail }) {
  const styles = useStyles();
  const isTablet = useIsTablet();
  const { listProps, detailProps } = usePaneFocus();
  return (
    <View style={styles.row}>
      <View style={isTablet ? styles.listPane : styles.fill} {...listProps}>
        {list}
      </View>
      {isTablet && (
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
  listPane: { width: '46%', maxWidth: 520, borderRightWidth: 1, borderRightColor: colors.hairline },
}));
