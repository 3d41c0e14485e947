import { QueryClient, focusManager, onlineManager } from '@tanstack/react-query';
import { addNetworkStateListener } from 'expo-network';
import { AppState } from 'react-native';
import { MINUTE_MS } from '../../core/dates.js';

focusManager.setEventListener((setFocused) => {
  const subscription = AppState.addEventListener('change', (state) =>
    setFocused(state === 'active'),
  );
  return () => subscription?.remove();
});

onlineManager.setEventListener((setOnline) => {
  const subscription = addNetworkStateListener(({ isConnected }) => setOnline(isConnected));
  return () => subscription.remove();
});

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      // By default a query waits in silence while offline; ours must fail, so that screens say so.
      networkMode: 'always',
      refetchOnReconnect: true,
      staleTime: MINUTE_MS,
      // A dropped connection gets one more try. After a time-out the user has waited enough.
      retry: (failures, error) => failures < 1 && error.isUnreachable && !error.timedOut,
      retryDelay: 300,
    },
    mutations: { networkMode: 'always' },
  },
});

// What the map draws says at once that the signal has gone. It asks the server, which may be within
// reach whatever the device says.
onlineManager.subscribe(() =>
  queryClient.refetchQueries({ type: 'active', predicate: ({ meta }) => meta?.followsSignal }),
);
