import { Page } from '../../components/layout';
import VideoDetail from '../../components/videos/VideoDetail';

export default function VideoPlayerScreen({ route }) {
  const { videoId } = route.params;
  return (
    <Page title="Recorded round">
      <VideoDetail key={videoId} videoId={videoId} />
    </Page>
  );
}
