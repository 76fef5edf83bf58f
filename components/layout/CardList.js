import { useState } from 'react';
import { FlatList, Platform, RefreshControl, StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { CARD_GAP, CONTENT_COLUMN, PAGE_FOOT } from '../../styles/metrics';

// The web treats every scroll as a drag, so new results would take the focus from a search field.
const KEYBOARD_DISMISS_MODE = Platform.OS === 'web' ? 'none' : 'on-drag';

function CardSeparator() {
  return <View style={styles.separator} />;
}

/** A virtualised list of cards whose items have an `id`. `onRefresh` may return a promise. */
export default function CardList({ header, onRefresh, ...props }) {
  const { colors } = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshList() {
    setIsRefreshing(true);
    try {
      await onRefresh();
    } finally {
      setIsRefreshing(false);
    }
  }
  return (
    <FlatList
      initialNumToRender={6}
      // Small, frequent batches keep each task of a scroll short.
      maxToRenderPerBatch={2}
      updateCellsBatchingPeriod={16}
      // Without it, every mounted card renders again when a page arrives.
      strictMode
      windowSize={7}
      keyboardDismissMode={KEYBOARD_DISMISS_MODE}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      ItemSeparatorComponent={CardSeparator}
      ListHeaderComponent={header ? <View style={styles.header}>{header}</View> : null}
      refreshControl={
        onRefresh && (
          <RefreshControl
            refreshing={isRefreshing}
            onRefresh={refreshList}
            tintColor={colors.accentText}
          />
        )
      }
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  content: { ...CONTENT_COLUMN, paddingTop: 8, paddingBottom: PAGE_FOOT },
  header: { gap: 10, marginBottom: 10 },
  separator: { height: CARD_GAP },
});
