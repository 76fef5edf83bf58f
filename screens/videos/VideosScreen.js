import { useCallback } from 'react';
import { Page, ScrollContent, SplitView } from '../../components/layout';
import { EmptyState } from '../../components/ui';
import VideoDetail from '../../components/videos/VideoDetail';
import VideoList from '../../components/videos/VideoList';
import useIsTablet from '../../hooks/useIsTablet';

export default function VideosScreen({ navigation, route }) {
  const isTablet = useIsTablet();
  // Nothing is selected at first, because a player contacts the video's host.
  const selectedId = route.params?.selectedId;

  const selectVideo = useCallback(
    (videoId) =>
      isTablet
        ? navigation.setParams({ selectedId: videoId })
        : navigation.push('VideoPlayer', { videoId }),
    [isTablet, navigation],
  );

  const detail = selectedId ? (
    <VideoDetail key={selectedId} videoId={selectedId} />
  ) : (
    <ScrollContent>
      <EmptyState
        icon="play-outline"
        title="Choose a round"
        message="It plays here, with its motion and infoslide."
      />
    </ScrollContent>
  );
  return (
    <Page title="Videos">
      <SplitView
        list={<VideoList selectedId={isTablet ? selectedId : undefined} onSelect={selectVideo} />}
        detail={detail}
      />
    </Page>
  );
}
