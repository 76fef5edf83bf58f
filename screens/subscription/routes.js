export const SUBSCRIPTION_ROUTES = [
  { name: 'Paywall', path: 'subscription', title: 'Subscription' },
];
