import { View } from 'react-native';
import createThemedStyles from '../../../styles/createThemedStyles';
import { RADII } from '../../../styles/metrics';
import Touchable from '../buttons/Touchable';

/** A "list" or "hero" card. With `onPress`, the whole card is one button. */
export default function Card({ variant = 'list', isSelected, style, ...props }) {
  const styles = useStyles();
  const Container = props.onPress ? Touchable : View;
  return (
    <Container
      style={[styles.card, styles[variant], isSelected && styles.selected, style]}
      {...props}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { gap: 10, borderWidth: 1, backgroundColor: colors.card },
  list: { padding: 16, borderRadius: RADII.card, borderColor: colors.hairline },
  hero: {
    gap: 14,
    paddingVertical: 20,
    paddingHorizontal: 16,
    borderRadius: RADII.hero,
    borderColor: colors.accentBorder,
  },
  selected: { borderColor: colors.accent, boxShadow: `0 0 0 1px ${colors.accent}` },
}));
