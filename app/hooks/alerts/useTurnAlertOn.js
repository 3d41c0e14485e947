import { changeArea } from '../../services/alerts/areas';
import { useNotificationPermission } from './useNotificationPermission';

/** Returns a function that turns on one of an area's alerts, and asks to show notifications. */
export function useTurnAlertOn() {
  const { ask } = useNotificationPermission();
  return (area, field) => {
    changeArea(area.id, { [field]: true });
    ask();
  };
}
