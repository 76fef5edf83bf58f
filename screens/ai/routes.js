export const AI_ROUTES = [
  { name: 'Arguments', path: 'arguments/:motionId', title: 'AI arguments' },
  { name: 'AutoMotion', path: 'automotion', title: 'AutoMotion' },
  { name: 'GeneratedMotions', path: 'automotion/history', title: 'AutoMotion history' },
  { name: 'GeneratedMotion', path: 'automotion/history/:motionId', title: 'Generated motion' },
];
