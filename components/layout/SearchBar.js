import { StyleSheet, View } from 'react-native';
import { CONTENT_COLUMN } from '../../styles/metrics';
import { SearchField } from '../ui';

/** A SearchField pinned above the list that it searches. */
export default function SearchBar(props) {
  return (
    <View style={styles.bar}>
      <SearchField {...props} />
    </View>
  );
}

const styles = StyleSheet.create({ bar: { ...CONTENT_COLUMN, paddingTop: 8, paddingBottom: 4 } });
