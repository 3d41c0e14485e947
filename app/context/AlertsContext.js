import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { createContext, use, useCallback, useEffect } from 'react';
import { useAlertCheck } from '../hooks/useAlertCheck';
import { usePushSync } from '../hooks/usePushSync';
import { listenToNotifications } from '../services/notifications';
import { useToast } from './ToastContext';

const AlertsContext = createContext(null);

/** Keeps the warning check and the messages going, whichever screen is open. */
export function AlertsProvider({ children }) {
  const navigation = useNavigation();
  const showToast = useToast();
  const alerts = { check: useAlertCheck(), sync: usePushSync() };

  useEffect(() => {
    const onOpen = (id) => navigation.navigate('Message', { id });
    const onShow = ({ id, title, body }) =>
      showToast({
        mostLines: 3,
        message: `${title}\n${body}`,
        action: { title: 'Open', onPress: () => onOpen(id) },
      });
    return listenToNotifications({ onOpen, onShow });
  }, [navigation, showToast]);

  return <AlertsContext value={alerts}>{children}</AlertsContext>;
}

/** `check` is from useAlertCheck, and `sync` from usePushSync. */
export const useAlerts = () => use(AlertsContext);

/** Checks and syncs each time that the screen is shown, and returns a function to do so again. */
export function useFreshAlerts() {
  const queryClient = useQueryClient();
  const refresh = useCallback(
    () =>
      queryClient.refetchQueries(
        { queryKey: ['alerts'], type: 'active' },
        { cancelRefetch: false },
      ),
    [queryClient],
  );
  useFocusEffect(useCallback(() => void refresh(), [refresh]));
  return refresh;
}
