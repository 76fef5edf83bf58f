import { StyleSheet, View } from 'react-native';
import { ReflowRow } from '../../ui';

const MIN_ROW_WIDTH = 150;

/** Puts icon buttons beside a pressable `row`, since a screen reader cannot reach nested ones. */
export default function RowWithActions({ row, children }) {
  return (
    <ReflowRow
      minTextWidth={MIN_ROW_WIDTH}
      trailing={<View style={styles.actions}>{children}</View>}
      style={styles.container}
    >
      {row}
    </ReflowRow>
  );
}

const styles = StyleSheet.create({
  container: { justifyContent: 'flex-end', columnGap: 0, rowGap: 0 },
  actions: { flexDirection: 'row', paddingRight: 6 },
});
