import { ACCOUNT_ROUTES } from '../../screens/account/routes';
import { AI_ROUTES } from '../../screens/ai/routes';
import { CONTRIBUTE_ROUTES } from '../../screens/contribute/routes';
import { LIBRARY_ROUTES } from '../../screens/library/routes';
import { MORE_ROUTES } from '../../screens/more/routes';
import { PRACTICE_ROUTES } from '../../screens/practice/routes';
import { SAVED_ROUTES } from '../../screens/saved/routes';
import { SUBSCRIPTION_ROUTES } from '../../screens/subscription/routes';
import { TRACKER_ROUTES } from '../../screens/tracker/routes';
import { VIDEO_ROUTES } from '../../screens/videos/routes';

// The route named X is drawn by the component XScreen, which screens/deferredScreens.js loads.
export const TAB_ROUTES = [
  { name: 'Motions', path: '', title: 'Motions', icon: 'library' },
  { name: 'Practice', path: 'practice', title: 'Practice', icon: 'timer' },
  { name: 'Tracker', path: 'tracker', title: 'Tracker', icon: 'stats-chart' },
  { name: 'Saved', path: 'saved', title: 'Saved', icon: 'bookmark' },
  { name: 'More', path: 'more', title: 'More', icon: 'ellipsis-horizontal-circle' },
];

export const STACK_ROUTES = [
  ...LIBRARY_ROUTES,
  ...PRACTICE_ROUTES,
  ...TRACKER_ROUTES,
  ...SAVED_ROUTES,
  ...ACCOUNT_ROUTES,
  ...SUBSCRIPTION_ROUTES,
  ...AI_ROUTES,
  ...CONTRIBUTE_ROUTES,
  ...VIDEO_ROUTES,
  ...MORE_ROUTES,
];
