export const CONTRIBUTE_ROUTES = [
  { name: 'Contribute', path: 'contribute', title: 'Contribute' },
  { name: 'Moderation', path: 'moderation', title: 'Review tabs' },
  { name: 'TabReview', path: 'moderation/tabs/:reviewId', title: 'Review tab' },
];
