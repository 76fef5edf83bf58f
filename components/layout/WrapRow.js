import { StyleSheet, View } from 'react-native';

/** A row of chips or badges that wraps onto further lines. */
export default function WrapRow({ style, ...props }) {
  return <View style={[styles.row, style]} {...props} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 8 },
});
