import { useNewsOptIn } from '../../hooks/alerts/useAreas';
import { useNotificationPermission } from '../../hooks/alerts/useNotificationPermission';
import { newsOptInRecord } from '../../services/alerts/areas';
import { SwitchRow } from '../shared/Row';
import { KINDS } from './kinds';

export function NewsRow() {
  const newsOptIn = useNewsOptIn();
  const { ask } = useNotificationPermission();

  function change(isOn) {
    newsOptInRecord.update(() => isOn);
    if (isOn) ask();
  }

  return <SwitchRow {...KINDS.news} value={newsOptIn} onChange={change} />;
}
