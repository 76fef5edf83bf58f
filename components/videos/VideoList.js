import { useNavigation } from '@react-navigation/native';
import { formatCount } from '../../domain/display.js';
import { PagedList, SearchBar } from '../layout';
import { EmptyState, RefreshFailureBanner, Typography } from '../ui';
import VideoCard from './VideoCard';

function NoVideos({ isSearch, onClearSearch }) {
  const navigation = useNavigation();
  const content = isSearch
    ? {
        title: 'No videos match',
        message: 'Try a tournament, a round or a word from the motion.',
        action: { label: 'Show all videos', onPress: onClearSearch },
      }
    : {
        title: 'No recorded rounds yet',
        message: 'They will appear here, and on their motions, as they are added.',
        action: { label: 'Browse tournaments', onPress: () => navigation.navigate('Tournaments') },
      };
  return <EmptyState icon="videocam-outline" {...content} />;
}

/** `search` is the result of useSearchText, and `query` holds the videos that match it. */
export default function VideoList({ search, query, selectedId, onSelect }) {
  const { text, setText, searchText } = search;
  const header = query.total > 0 && (
    <>
      <RefreshFailureBanner query={query} />
      <Typography testID="video-count" aria-live="polite" variant="chip" color="secondary">
        {formatCount(query.total, 'recorded round')}
      </Typography>
    </>
  );
  return (
    <>
      <SearchBar
        label="Search videos"
        placeholder="Tournament, round or motion"
        value={text}
        onChangeText={setText}
      />
      {/* The key returns a new search to the top of the list. */}
      <PagedList
        key={searchText}
        query={query}
        header={header}
        empty={<NoVideos isSearch={Boolean(searchText)} onClearSearch={() => setText('')} />}
        renderItem={({ item }) => (
          <VideoCard video={item} isSelected={item.id === selectedId} onPress={onSelect} />
        )}
      />
    </>
  );
}
