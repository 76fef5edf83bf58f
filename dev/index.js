import { registerRootComponent } from 'expo';
import App from '../App';
import { createApiClient } from '../services/apiClient';
import { getBackendOrigin } from './app/backendOrigin';
import { createLocalBilling } from './app/localBilling';
import { createLocalPush } from './app/localPush';

const api = createApiClient(`${getBackendOrigin()}/api`);
const standInApi = createApiClient(`${getBackendOrigin()}/dev`);
const services = { api, billing: createLocalBilling(standInApi), push: createLocalPush(api) };

registerRootComponent(() => <App services={services} />);
