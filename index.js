import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import App from './App';
import { createApiClient } from './services/apiClient';
import { UNAVAILABLE_BILLING } from './services/billing';
import { createPush } from './services/push';

// The web app is served by the API's own origin.
const apiBaseUrl = Platform.OS === 'web' ? '/api' : Constants.expoConfig.extra.apiBaseUrl;
if (!apiBaseUrl) throw new Error('The app was built without an https:// PUBLIC_URL');

const api = createApiClient(apiBaseUrl);
const services = { api, billing: UNAVAILABLE_BILLING, push: createPush(api) };

registerRootComponent(() => <App services={services} />);
