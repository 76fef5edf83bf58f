import { StyleSheet, useWindowDimensions, View } from 'react-native';

// Fits a word as long as "Government" in the label variant.
const DEFAULT_MIN_TEXT_WIDTH = 94;

/**
 * A row of the text in `children`, then `trailing`. `trailing` moves beneath the text when that
 * would get less than `minTextWidth` points, multiplied by the user's font scale.
 */
export default function ReflowRow({
  minTextWidth = DEFAULT_MIN_TEXT_WIDTH,
  trailing,
  style,
  children,
}) {
  const { fontScale } = useWindowDimensions();
  return (
    <View style={[styles.row, style]}>
      <View style={[styles.text, { flexBasis: minTextWidth * fontScale }]}>{children}</View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 12, rowGap: 4 },
  text: { flexGrow: 1, flexShrink: 1 },
});
