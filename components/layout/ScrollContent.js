import { ScrollView, StyleSheet } from 'react-native';
import { CARD_GAP, CONTENT_COLUMN, PAGE_FOOT } from '../../styles/metrics';

const WIDE_MAX_WIDTH = 1120;

/** A page's scrolling column of cards. `isWide` makes room for two Columns on a tablet. */
export default function ScrollContent({ isWide, contentContainerStyle, ...props }) {
  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, isWide && styles.wide, contentContainerStyle]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  content: { ...CONTENT_COLUMN, gap: CARD_GAP, paddingTop: 8, paddingBottom: PAGE_FOOT },
  wide: { maxWidth: WIDE_MAX_WIDTH },
});
