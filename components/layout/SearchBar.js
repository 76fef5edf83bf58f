import { StyleSheet, View } from 'react-native';
import { CONTENT_COLUMN } from '../../styles/metrics';
import { SearchField } from '../ui';

/** A SearchField pinned above the list that it searches, with any `actions` beside it. */
export default function SearchBar({ actions, ...props }) {
  return (
    <View style={styles.bar}>
      <View style={styles.field}>
        <SearchField {...props} />
      </View>
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    ...CONTENT_COLUMN,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingTop: 6,
    paddingBottom: 4,
  },
  field: { flex: 1 },
});
