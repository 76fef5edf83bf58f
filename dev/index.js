import { registerRootComponent } from 'expo';
import { createRef } from 'react';
import App from '../App';
import { createApiClient } from '../services/apiClient';
import { getBackendOrigin } from './app/backendOrigin';
import { createLocalBilling } from './app/localBilling';
import { createLocalPush } from './app/localPush';
import StoreSheet from './app/StoreSheet';
import TestNotificationBar from './app/TestNotificationBar';

const api = createApiClient(`${getBackendOrigin()}/api`);
const standInApi = createApiClient(`${getBackendOrigin()}/dev`);
const storeSheetRef = createRef();
const billing = createLocalBilling(standInApi, (title) =>
  storeSheetRef.current.chooseResult(title),
);
const notificationBarRef = createRef();
const push = createLocalPush(api, (isRegistered) =>
  notificationBarRef.current.setIsVisible(isRegistered),
);
const services = { api, billing, push };

registerRootComponent(() => (
  <>
    <App services={services} />
    <StoreSheet ref={storeSheetRef} />
    <TestNotificationBar ref={notificationBarRef} onSend={push.raiseTestNotification} />
  </>
));
