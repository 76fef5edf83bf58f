export { default as CompareScreen } from './CompareScreen';
export { default as PersonProfileScreen } from './PersonProfileScreen';
export { default as RecordDecisionScreen } from './RecordDecisionScreen';
export { default as RecordRequestReviewScreen } from './RecordRequestReviewScreen';
export { default as RecordRequestScreen } from './RecordRequestScreen';
export { default as TrackerScreen } from './TrackerScreen';
