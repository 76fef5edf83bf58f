import { registerRootComponent } from 'expo';
import { createRef } from 'react';
import App from '../App';
import { createApiClient } from '../services/apiClient';
import { getBackendOrigin } from './app/backendOrigin';
import { createLocalBilling } from './app/localBilling';
import { createLocalPush } from './app/localPush';
import StoreSheet from './app/StoreSheet';

const api = createApiClient(`${getBackendOrigin()}/api`);
const standInApi = createApiClient(`${getBackendOrigin()}/dev`);
const storeSheetRef = createRef();
const billing = createLocalBilling(standInApi, (title) =>
  storeSheetRef.current.chooseResult(title),
);
const services = { api, billing, push: createLocalPush(api) };

registerRootComponent(() => (
  <>
    <App services={services} />
    <StoreSheet ref={storeSheetRef} />
  </>
));
