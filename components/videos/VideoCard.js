import { memo } from 'react';
import { View } from 'react-native';
import { formatMotionOrigin } from '../../domain/motionText.js';
import { formatVideoDuration } from '../../domain/videos/videoDuration.js';
import useHasLargeText from '../../hooks/layout/useHasLargeText';
import createThemedStyles from '../../styles/createThemedStyles';
import { RADII } from '../../styles/metrics';
import { Card, Icon, Typography } from '../ui';

// The tile is drawn here, because a real thumbnail would contact the video's host.
function VideoCard({ video, isSelected, onPress }) {
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  const origin = formatMotionOrigin(video);
  return (
    <Card
      role="link"
      testID="video-card"
      aria-current={isSelected}
      isSelected={isSelected}
      onPress={() => onPress(video.id)}
    >
      <View style={[styles.header, !hasLargeText && styles.inline]}>
        <View style={styles.tile}>
          <Icon name="play" color="accentText" />
          {video.durationSeconds !== null && (
            <Typography variant="badge" color="accentText" maxFontSizeMultiplier={1.3}>
              {formatVideoDuration(video.durationSeconds)}
            </Typography>
          )}
        </View>
        <View style={styles.titles}>
          <Typography variant="cardTitle">{video.title}</Typography>
          {Boolean(origin) && (
            <Typography variant="caption" color="faint">
              {origin}
            </Typography>
          )}
        </View>
      </View>
      {Boolean(video.motionText) && <Typography color="secondary">{video.motionText}</Typography>}
    </Card>
  );
}

export default memo(VideoCard);

const useStyles = createThemedStyles((colors) => ({
  header: { alignItems: 'flex-start', gap: 14 },
  inline: { flexDirection: 'row' },
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    minWidth: 64,
    minHeight: 64,
    padding: 6,
    borderRadius: RADII.banner,
    borderWidth: 1,
    borderColor: colors.accentBorder,
    backgroundColor: colors.accentTint,
  },
  titles: { flexShrink: 1, alignSelf: 'stretch', gap: 2 },
}));
