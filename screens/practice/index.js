export { default as FormatEditorScreen } from './FormatEditorScreen';
export { default as PastRoundsScreen } from './PastRoundsScreen';
export { default as PracticeFormatsScreen } from './PracticeFormatsScreen';
export { default as PracticeScreen } from './PracticeScreen';
export { default as PracticeSummaryScreen } from './PracticeSummaryScreen';
export { default as PracticeTimerScreen } from './PracticeTimerScreen';
