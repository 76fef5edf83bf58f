import { StyleSheet } from 'react-native';
import { Button } from '../ui';

const MAX_LABEL_SCALE = 1.4;

/** A Button that stays small enough for two to share one line of an ActionBar at any text size. */
export default function ActionBarButton(props) {
  return (
    <Button isCompact maxFontSizeMultiplier={MAX_LABEL_SCALE} style={styles.button} {...props} />
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
