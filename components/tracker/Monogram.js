import { View } from 'react-native';
import useHasLargeText from '../../hooks/layout/useHasLargeText';
import createThemedStyles from '../../styles/createThemedStyles';
import { Typography } from '../ui';

const WORD_INITIAL = /(?<=^|\s)\p{L}/gu;

function getInitials(name) {
  const [firstInitial = '', ...otherInitials] = name.match(WORD_INITIAL) ?? [];
  return `${firstInitial}${otherInitials.at(-1) ?? ''}`.toUpperCase();
}

/** Decorative, so it is omitted when large text needs its width. */
export default function Monogram({ name, isLarge }) {
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  if (hasLargeText) return null;
  return (
    <View aria-hidden style={[styles.circle, isLarge && styles.large]}>
      <Typography
        variant={isLarge ? 'title' : 'button'}
        color="accentText"
        allowFontScaling={false}
      >
        {getInitials(name)}
      </Typography>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  circle: {
    width: 44,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 30,
    borderWidth: 1,
    borderColor: colors.accentBorder,
    backgroundColor: colors.accentTint,
  },
  large: { width: 60, height: 60 },
}));
