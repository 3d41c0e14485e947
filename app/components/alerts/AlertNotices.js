import { isSilent } from '../../../core/alerts/areas.js';
import { useAlerts } from '../../context/AlertsContext';
import { useToast } from '../../context/ToastContext';
import { useWantsMessages } from '../../hooks/alerts/useAreas';
import { useHomeArea } from '../../hooks/alerts/useHomeArea';
import { useNotificationPermission } from '../../hooks/alerts/useNotificationPermission';
import { useTurnAlertOn } from '../../hooks/alerts/useTurnAlertOn';
import { DELIVERY_NOTE } from '../../services/alerts/notifications';
import { openSystemSettings } from '../../services/systemSettings';
import { BellOffIcon, ClockIcon } from '../../styles/icons';
import { Notice, retryAction } from '../shared/Notice';

const LATE_ALERTS = 'Alerts can be late or missed, and are no substitute for emergency alerts.';

export const LateAlertsNotice = () => (
  <Notice icon={ClockIcon}>
    {LATE_ALERTS} {DELIVERY_NOTE}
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

/** For a home area that was added away from Alert Areas and its switches. */
export function NewHomeNotice() {
  const home = useHomeArea();
  const turnAlertOn = useTurnAlertOn();
  const showToast = useToast();
  if (!home || !isSilent(home)) return null;

  function turnOn() {
    turnAlertOn(home, 'warnings');
    showToast({ message: `Warnings are on. ${LATE_ALERTS}` });
  }

  return (
    <Notice caution icon={BellOffIcon} action={{ title: 'Turn on warnings', onPress: turnOn }}>
      Alerts are off for this area.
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

export function WarningsDownNotice({ children }) {
  const { query } = useAlerts().check;
  if (!query.isError) return null;
  return (
    <Notice caution action={retryAction(query)}>
      {children}
    </Notice>
  );
}
