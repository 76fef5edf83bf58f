import { StyleSheet } from 'react-native';
import { useRoundStore } from '../../../context/PracticeContext';
import { MAX_PINNED_FONT_SCALE } from '../../../styles/typeScale';
import { Button } from '../../ui';

/** Dispatches the round's `action`. A dense button shows only its `shortLabel`. */
export default function ControlButton({
  action,
  icon,
  label,
  shortLabel = label,
  isDense,
  style,
  ...props
}) {
  const { dispatchAction } = useRoundStore();
  const contentProps = isDense
    ? { label: shortLabel, maxFontSizeMultiplier: MAX_PINNED_FONT_SCALE }
    : { label, icon };
  return (
    <Button
      aria-label={label}
      style={[isDense ? styles.dense : styles.regular, style]}
      onPress={() => dispatchAction(action)}
      {...contentProps}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  regular: { flexWrap: 'wrap', alignContent: 'center', paddingHorizontal: 4 },
  dense: { minHeight: 52, paddingVertical: 0, paddingHorizontal: 2 },
});
