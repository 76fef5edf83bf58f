import { View } from 'react-native';
import { formatMotionOrigin } from '../../domain/motionText.js';
import { useOpenMotion } from '../../hooks/library/useOpenMotion';
import useIsNarrowLayout from '../../hooks/layout/useIsNarrowLayout';
import createThemedStyles from '../../styles/createThemedStyles';
import { RADII } from '../../styles/metrics';
import { Icon, Touchable, Typography } from '../ui';

/** Links to the library motion that a generated one resembles. */
export default function CloseMatchWarning({ match }) {
  const styles = useStyles();
  const openMotion = useOpenMotion();
  const isNarrow = useIsNarrowLayout();
  return (
    <Touchable role="link" onPress={() => openMotion(match)} style={styles.warning}>
      {!isNarrow && <Icon name="warning-outline" size={20} color="gold" style={styles.icon} />}
      <View style={styles.text}>
        <Typography variant="chip" color="gold">
          Close to a motion already set
        </Typography>
        <Typography variant="caption">{match.text}</Typography>
        <Typography variant="caption" color="secondary">
          {formatMotionOrigin(match)}
        </Typography>
      </View>
      <Icon name="chevron-forward" size={18} />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  warning: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingVertical: 12,
    paddingHorizontal: 14,
    borderRadius: RADII.banner,
    backgroundColor: colors.goldTint,
  },
  icon: { alignSelf: 'flex-start' },
  text: { flex: 1, gap: 2 },
}));
