import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager, QueryCache, QueryClient } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { countEvent } from '@/services/diagnostics';
import { failureCode } from './failure';

// Left alone, NetInfo on iOS tests the connection by calling a Google server.
NetInfo.configure({ reachabilityShouldRun: () => false });

onlineManager.setEventListener((setOnline) =>
  NetInfo.addEventListener(({ isConnected }) => setOnline(isConnected !== false)),
);

focusManager.setEventListener((setFocused) => {
  const subscription = AppState.addEventListener('change', (state) =>
    setFocused(state === 'active'),
  );
  return () => subscription.remove();
});

export const queryClient = new QueryClient({
  queryCache: new QueryCache({
    onError(error) {
      if (failureCode(error) === 'noConnection') countEvent('noConnection');
    },
  }),
  // With no network a request must fail and say so, not wait in silence.
  defaultOptions: { queries: { networkMode: 'always', retry: false, refetchOnReconnect: true } },
});
