import { Image, StyleSheet, View } from 'react-native';
import useHasShortcutRow from '../../hooks/library/useHasShortcutRow';
import { GUTTER } from '../../styles/metrics';
import { Typography } from '../ui';
import LibraryShortcuts from './LibraryShortcuts';

/** The wordmark is a logo, so it keeps its size when the user's text grows. */
export default function LibraryTitleBar() {
  const hasShortcutRow = useHasShortcutRow();
  return (
    <View style={styles.bar}>
      <Image aria-hidden source={require('../../assets/mark.png')} style={styles.mark} />
      <Typography role="heading" variant="title" allowFontScaling={false} style={styles.wordmark}>
        Crossbench
      </Typography>
      {!hasShortcutRow && <LibraryShortcuts />}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 51,
    paddingTop: 7,
    paddingLeft: GUTTER,
    paddingRight: 6,
  },
  mark: { width: 30, height: 30, marginTop: 3, marginRight: 8 },
  wordmark: { flex: 1 },
});
