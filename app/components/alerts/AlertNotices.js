import { useAlerts } from '../../context/AlertsContext';
import { useWantsMessages } from '../../hooks/alerts/useAreas';
import { useNotificationPermission } from '../../hooks/alerts/useNotificationPermission';
import { DELIVERY_NOTE } from '../../services/alerts/notifications';
import { openSystemSettings } from '../../services/systemSettings';
import { BellOffIcon, ClockIcon } from '../../styles/icons';
import { Notice, retryAction } from '../shared/Notice';

export const LateAlertsNotice = () => (
  <Notice icon={ClockIcon}>
    Alerts can be late or missed, and are no substitute for emergency alerts. {DELIVERY_NOTE}
  </Notice>
);

export function NotificationsOffNotice() {
  const { permission, ask } = useNotificationPermission();
  const wantsMessages = useWantsMessages();
  // Before anything is turned on, the system's question is still to come.
  if (!permission || permission.isAllowed || (permission.canAskAgain && !wantsMessages))
    return null;

  // iOS lists an app under Notifications only once it has asked.
  const allow = () => ask({ onSuccess: ({ isAllowed }) => isAllowed || openSystemSettings() });
  return (
    <Notice caution icon={BellOffIcon} action={{ title: 'Settings', onPress: allow }}>
      Notifications are off for this app. Alerts still go to the Inbox when you open it.
    </Notice>
  );
}

export function UnsentChangesNotice() {
  const { sync } = useAlerts();
  if (!sync.isError) return null;
  return (
    <Notice caution action={retryAction(sync)}>
      {sync.error.message} Your areas are saved here, and changes take effect once the server has
      them.
    </Notice>
  );
}

export function WarningsDownNotice() {
  const { query } = useAlerts().check;
  if (!query.isError) return null;
  return (
    <Notice caution action={retryAction(query)}>
      Couldn&apos;t check for warnings, so some may be missing.
    </Notice>
  );
}
