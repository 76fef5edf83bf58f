export { default as ArgumentsScreen } from './ArgumentsScreen';
export { default as AutoMotionScreen } from './AutoMotionScreen';
export { default as GeneratedMotionScreen } from './GeneratedMotionScreen';
export { default as GeneratedMotionsScreen } from './GeneratedMotionsScreen';
