import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { AlertsContext } from '../../context/AlertsContext';
import { useToast } from '../../context/ToastContext';
import { useAlertCheck } from '../../hooks/alerts/useAlertCheck';
import { usePushSync } from '../../hooks/alerts/usePushSync';
import { listenToNotifications } from '../../services/alerts/notifications';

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
