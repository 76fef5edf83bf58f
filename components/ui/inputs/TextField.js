import { StyleSheet, View } from 'react-native';
import Typography from '../text/Typography';
import InputBox from './InputBox';

/** A labelled input, with its `error` or else its `hint` beneath. */
export default function TextField({ label, hint, error, ...props }) {
  return (
    <View style={styles.field}>
      <Typography aria-hidden variant="chip" color="secondary">
        {label}
      </Typography>
      <InputBox aria-label={label} hasError={Boolean(error)} {...props} />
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
