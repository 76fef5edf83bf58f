export { default as ReorderListScreen } from './ReorderListScreen';
export { default as SavedListScreen } from './SavedListScreen';
export { default as SavedMotionScreen } from './SavedMotionScreen';
export { default as SavedScreen } from './SavedScreen';
export { default as SharedListScreen } from './SharedListScreen';
export { default as SharedMotionScreen } from './SharedMotionScreen';
