export { default as VideoPlayerScreen } from './VideoPlayerScreen';
export { default as VideosScreen } from './VideosScreen';
