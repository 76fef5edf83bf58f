export { default as MoreScreen } from './MoreScreen';
export { default as NewMotionsScreen } from './NewMotionsScreen';
export { default as PrivacyScreen } from './PrivacyScreen';
export { default as SourcesScreen } from './SourcesScreen';
export { default as TermsScreen } from './TermsScreen';
