import { focusManager, onlineManager, QueryClient } from '@tanstack/react-query';
import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';
import { AppState } from 'react-native';

const STALE_TIME_MS = 30_000;

focusManager.setEventListener((setFocused) => {
  const subscription = AppState.addEventListener('change', (state) =>
    setFocused(state === 'active'),
  );
  return () => subscription.remove();
});

onlineManager.setEventListener((setOnline) => {
  const applyNetworkState = ({ isConnected }) => setOnline(Boolean(isConnected));
  getNetworkStateAsync().then(applyNetworkState);
  const subscription = addNetworkStateListener(applyNetworkState);
  return () => subscription.remove();
});

export function createQueryClient() {
  // The default networkMode pauses while offline; screens need the error to show their offline state.
  return new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: 'always',
        refetchOnReconnect: true,
        retry: false,
        staleTime: STALE_TIME_MS,
      },
      mutations: { networkMode: 'always' },
    },
  });
}
