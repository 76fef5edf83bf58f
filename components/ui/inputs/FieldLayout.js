import { StyleSheet, View } from 'react-native';
import useAnnouncement from '../../../hooks/accessibility/useAnnouncement';
import Typography from '../text/Typography';

/** Puts `label` above a control, and its `error` or else its `hint` beneath. */
export default function FieldLayout({ label, hint, error, children }) {
  useAnnouncement(error);
  return (
    <View style={styles.field}>
      <Typography aria-hidden variant="chip" color="secondary">
        {label}
      </Typography>
      {children}
      {Boolean(error) && (
        <Typography role="alert" variant="caption" color="danger">
          {error}
        </Typography>
      )}
      {Boolean(hint) && !error && (
        <Typography variant="caption" color="faint">
          {hint}
        </Typography>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: 6 } });
