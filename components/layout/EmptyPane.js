import { StyleSheet, View } from 'react-native';
import { Icon } from '../ui';

/** Fills the detail pane of a SplitView while its list, which says why, has nothing to select. */
export default function EmptyPane({ icon }) {
  return (
    <View style={styles.pane}>
      <Icon name={icon} size={88} color="track" />
    </View>
  );
}

const styles = StyleSheet.create({
  pane: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
