import { StyleSheet, View } from 'react-native';
import { joinDetails } from '../../domain/display.js';
import { formatMotionOrigin } from '../../domain/motionText.js';
import { formatVideoDuration } from '../../domain/videos/videoDuration.js';
import { useVideo } from '../../hooks/videos/useVideos';
import { ScrollContent } from '../layout';
import { QueryContent, RefreshFailureBanner, Typography } from '../ui';
import OpenSourceButton from './OpenSourceButton';
import VideoMotion from './VideoMotion';
import VideoPlayer from './VideoPlayer';

function VideoHeading({ video }) {
  const duration = video.durationSeconds && formatVideoDuration(video.durationSeconds);
  return (
    <View style={styles.heading}>
      <Typography role="heading" aria-level={2} variant="title">
        {video.title}
      </Typography>
      <Typography variant="caption" color="faint">
        {joinDetails([formatMotionOrigin(video), duration])}
      </Typography>
      {/* Always offered, because an embedded player does not report its failures. */}
      <OpenSourceButton streamUrl={video.streamUrl} variant="plain" style={styles.sourceButton} />
    </View>
  );
}

export default function VideoDetail({ videoId }) {
  const query = useVideo(videoId);
  return (
    <ScrollContent>
      <QueryContent query={query} skeletonCardCount={2}>
        {(video) => (
          <>
            <VideoPlayer video={video} />
            <RefreshFailureBanner query={query} />
            <VideoHeading video={video} />
            <VideoMotion video={video} />
          </>
        )}
      </QueryContent>
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  heading: { gap: 4 },
  sourceButton: { alignSelf: 'flex-start', marginLeft: -8, marginBottom: -8 },
});
