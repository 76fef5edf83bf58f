import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../../context/ThemeContext';
import useAnnouncement from '../../../hooks/accessibility/useAnnouncement';
import useIsNarrowLayout from '../../../hooks/layout/useIsNarrowLayout';
import { MIN_TOUCH_SIZE, RADII } from '../../../styles/metrics';
import { TONES } from '../../../styles/tones';
import Button from '../buttons/Button';
import IconButton from '../buttons/IconButton';
import ReflowRow from '../rows/ReflowRow';
import Icon from '../text/Icon';
import Typography from '../text/Typography';

const MIN_MESSAGE_WIDTH = 110;

/** An inline notice, with an optional `action` of { label, onPress }. */
export default function Banner({
  message,
  tone = 'accent',
  icon = tone === 'danger' ? 'alert-circle-outline' : 'information-circle-outline',
  action,
  onDismiss,
}) {
  const { colors } = useTheme();
  const isNarrow = useIsNarrowLayout();
  const { foreground, background } = TONES[tone];
  const isAlert = tone === 'danger';
  useAnnouncement(isAlert ? message : null);
  return (
    <View
      role={isAlert ? 'alert' : 'status'}
      style={[styles.banner, { backgroundColor: colors[background] }]}
    >
      {!isNarrow && <Icon name={icon} size={20} color={foreground} style={styles.icon} />}
      <ReflowRow
        minTextWidth={MIN_MESSAGE_WIDTH}
        trailing={action && <Button isCompact variant="plain" {...action} />}
        style={styles.content}
      >
        <Typography variant="chip" style={styles.message}>
          {message}
        </Typography>
      </ReflowRow>
      {onDismiss && <IconButton icon="close" label="Dismiss" size={20} onPress={onDismiss} />}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: 6,
    borderRadius: RADII.banner,
  },
  icon: { marginLeft: 8, marginRight: 2 },
  content: { flex: 1, columnGap: 0, rowGap: 0 },
  message: { paddingVertical: 10, paddingHorizontal: 8 },
});
