import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { joinDetails } from '../../domain/display.js';
import { formatMotionOrigin } from '../../domain/motionText.js';
import { formatVideoDuration } from '../../domain/videos/videoDuration.js';
import { useVideo } from '../../hooks/videos/useVideos';
import { ScrollContent } from '../layout';
import { QueryContent, RefreshFailureBanner, Typography } from '../ui';
import OpenSourceButton from './OpenSourceButton';
import PlaybackFailure from './PlaybackFailure';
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
    </View>
  );
}

function VideoDetail({ videoId }) {
  const query = useVideo(videoId);
  const [hasFailed, setHasFailed] = useState(false);
  return (
    <ScrollContent>
      <QueryContent query={query} skeletonCardCount={2}>
        {(video) => (
          <>
            {hasFailed ? (
              <PlaybackFailure streamUrl={video.streamUrl} onRetry={() => setHasFailed(false)} />
            ) : (
              <VideoPlayer video={video} onError={() => setHasFailed(true)} />
            )}
            <RefreshFailureBanner query={query} />
            <VideoHeading video={video} />
            {/* Offered without a failure too, because an embedded player reports none. */}
            {!hasFailed && (
              <OpenSourceButton
                streamUrl={video.streamUrl}
                variant="plain"
                style={styles.sourceButton}
              />
            )}
            <VideoMotion video={video} />
          </>
        )}
      </QueryContent>
    </ScrollContent>
  );
}

export default memo(VideoDetail);

const styles = StyleSheet.create({
  heading: { gap: 4 },
  sourceButton: { alignSelf: 'flex-start', margin: -8 },
});
