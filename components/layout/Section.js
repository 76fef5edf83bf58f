import { StyleSheet, View } from 'react-native';
import { Typography } from '../ui';

export default function Section({ title, action, children }) {
  return (
    <View style={styles.section}>
      <View style={styles.header}>
        <Typography
          role="heading"
          aria-level={2}
          variant="overline"
          color="faint"
          style={styles.title}
        >
          {title}
        </Typography>
        {action}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: 10, paddingTop: 6 },
  header: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1 },
});
