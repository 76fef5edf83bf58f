import { useCallback } from 'react';
import { EmptyPane, Page, ScrollContent, SplitView } from '../../components/layout';
import { EmptyState, IconButton } from '../../components/ui';
import VideoDetail from '../../components/videos/VideoDetail';
import VideoList from '../../components/videos/VideoList';
import useIsTablet from '../../hooks/layout/useIsTablet';
import useSearchText from '../../hooks/useSearchText';
import { useVideoSearch } from '../../hooks/videos/useVideos';

export default function VideosScreen({ navigation, route }) {
  const isTablet = useIsTablet();
  const search = useSearchText();
  const query = useVideoSearch(search.searchText);
  // Nothing is selected at first, because a player contacts the video's host.
  const selectedId = route.params?.selectedId;

  const selectVideo = useCallback(
    (videoId) =>
      isTablet
        ? navigation.setParams({ selectedId: videoId })
        : navigation.navigate('VideoPlayer', { videoId }),
    [isTablet, navigation],
  );

  const selectionPrompt =
    query.total > 0 ? (
      <ScrollContent>
        <EmptyState
          icon="play-outline"
          title="Choose a round"
          message="It plays here, with its motion and infoslide."
        />
      </ScrollContent>
    ) : (
      <EmptyPane icon="videocam-outline" />
    );
  const listButton = !isTablet && Boolean(selectedId) && (
    <IconButton
      icon="list"
      label="All videos"
      onPress={() => navigation.setParams({ selectedId: undefined })}
    />
  );
  return (
    <Page title="Videos" actions={listButton}>
      {/* A video goes on playing when a rotation leaves room for only one pane. */}
      <SplitView
        keepsDetail={Boolean(selectedId)}
        list={
          <VideoList
            search={search}
            query={query}
            selectedId={isTablet ? selectedId : undefined}
            onSelect={selectVideo}
          />
        }
        detail={
          selectedId ? <VideoDetail key={selectedId} videoId={selectedId} /> : selectionPrompt
        }
      />
    </Page>
  );
}
