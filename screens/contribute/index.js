export { default as ContributeScreen } from './ContributeScreen';
export { default as ModerationScreen } from './ModerationScreen';
export { default as TabReviewScreen } from './TabReviewScreen';
