import { View } from 'react-native';
import createThemedStyles from '../../styles/createThemedStyles';
import { CONTENT_COLUMN } from '../../styles/metrics';

/** Buttons pinned beneath the scrolling content of a page or a pane. */
export default function ActionBar({ children }) {
  const styles = useStyles();
  return (
    <View style={styles.bar}>
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: { borderTopWidth: 1, borderTopColor: colors.hairline },
  content: { ...CONTENT_COLUMN, gap: 8, paddingVertical: 10 },
}));
