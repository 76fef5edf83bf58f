import { View } from 'react-native';
import createThemedStyles from '../../../styles/createThemedStyles';
import Row from './Row';

/** The whole row is the switch, which gives it a full-size touch target and one accessible name. */
export default function SwitchRow({ isOn, onChange, ...props }) {
  const styles = useStyles();
  const indicator = (
    <View style={[styles.track, isOn && styles.trackOn]}>
      <View style={styles.thumb} />
    </View>
  );
  return (
    <Row
      role="switch"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      trailing={indicator}
      {...props}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: { width: 50, padding: 3, borderRadius: 15, backgroundColor: colors.faint },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.accent },
  thumb: { width: 24, height: 24, borderRadius: 12, backgroundColor: colors.onSelected },
}));
