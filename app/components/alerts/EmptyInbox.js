import { useNavigation } from '@react-navigation/native';
import { MESSAGE_DAYS } from '../../../core/alerts/areas.js';
import { useWantsMessages } from '../../hooks/alerts/useAreas';
import { InboxIcon } from '../../styles/icons';
import { EmptyState } from '../shared/EmptyState';

export function EmptyInbox() {
  const navigation = useNavigation();
  const isOn = useWantsMessages();
  const action = {
    title: isOn ? 'Alert Areas' : 'Set up alerts',
    onPress: () => navigation.navigate('AlertAreas'),
  };
  return (
    <EmptyState icon={InboxIcon} title={isOn ? 'No messages' : 'No alerts are on'} action={action}>
      {isOn
        ? `Alerts for your areas arrive here, and stay for ${MESSAGE_DAYS} days.`
        : 'Choose an area and its alerts, and they will arrive here.'}
    </EmptyState>
  );
}
