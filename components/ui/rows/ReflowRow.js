import { StyleSheet, useWindowDimensions, View } from 'react-native';

/**
 * Fills a row with text in `children`, then `trailing`. `trailing` moves beneath the text when that
 * would get less than `minTextWidth` points, multiplied by the user's font scale.
 */
export default function ReflowRow({ minTextWidth, trailing, style, children }) {
  const { fontScale } = useWindowDimensions();
  return (
    <View style={[styles.row, style]}>
      <View style={[styles.text, { flexBasis: minTextWidth * fontScale }]}>{children}</View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  text: { flexGrow: 1, flexShrink: 1 },
});
