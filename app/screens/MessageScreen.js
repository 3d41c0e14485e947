import { MESSAGE_DAYS } from '../../core/alerts/areas.js';
import { MessageDetail } from '../components/alerts/MessageDetail';
import { EmptyState } from '../components/shared/EmptyState';
import { Page } from '../components/shared/Page';
import { useInbox } from '../hooks/alerts/useInbox';
import { InboxIcon } from '../styles/icons';

export function MessageScreen({ navigation, route }) {
  const { items, isLoaded } = useInbox();
  const item = items.find(({ id }) => id === route.params.id);
  return (
    <Page title="Message" onBack={navigation.goBack}>
      {item && <MessageDetail item={item} />}
      {!item && isLoaded && (
        <EmptyState icon={InboxIcon} title="This message is gone">
          It was deleted, or is more than {MESSAGE_DAYS} days old.
        </EmptyState>
      )}
    </Page>
  );
}
