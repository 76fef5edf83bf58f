import { StyleSheet } from 'react-native';
import { MAX_PINNED_FONT_SCALE } from '../../styles/typeScale';
import { Button } from '../ui';

/** A Button that stays small enough for two to share one line of an ActionBar at any text size. */
export default function ActionBarButton(props) {
  return (
    <Button
      isCompact
      maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}
      style={styles.button}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
