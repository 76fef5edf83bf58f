export const SAVED_ROUTES = [
  { name: 'SavedList', path: 'saved/:listId', title: 'List' },
  { name: 'ReorderList', path: 'saved/:listId/reorder', title: 'Reorder' },
  { name: 'SavedMotion', path: 'saved/:listId/motions/:motionId', title: 'Motion' },
  { name: 'SharedList', path: 'shared/:token', title: 'Shared list' },
  { name: 'SharedMotion', path: 'shared/:token/motions/:motionId', title: 'Motion' },
];
