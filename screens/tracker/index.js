export { default as TrackerScreen } from './TrackerScreen';
