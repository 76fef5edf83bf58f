export const MORE_ROUTES = [
  { name: 'NewMotions', path: 'new-motions/:after/:until', title: 'New motions' },
  { name: 'Sources', path: 'sources', title: 'Sources and credits' },
  { name: 'Privacy', path: 'privacy', title: 'Privacy policy' },
  { name: 'Terms', path: 'terms', title: 'Terms of use' },
];
