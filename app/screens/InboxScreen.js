import { WarningsDownNotice } from '../components/alerts/AlertNotices';
import { EmptyInbox } from '../components/alerts/EmptyInbox';
import { MessageList } from '../components/alerts/MessageList';
import { Notice, retryAction } from '../components/shared/Notice';
import { Page } from '../components/shared/Page';
import { Skeleton } from '../components/shared/Skeleton';
import { useAlerts } from '../context/AlertsContext';
import { useFreshAlerts } from '../hooks/alerts/useFreshAlerts';
import { useInbox } from '../hooks/alerts/useInbox';

export function InboxScreen() {
  const { items, isLoaded } = useInbox();
  const { sync } = useAlerts();
  const refresh = useFreshAlerts();

  const isEmpty = items.length === 0;
  return (
    <Page title="Inbox" onRefresh={refresh}>
      {sync.isError ? (
        <Notice caution action={{ ...retryAction(sync), onPress: refresh }}>
          Couldn&apos;t check for new messages. {sync.error.message}
        </Notice>
      ) : (
        <WarningsDownNotice>
          Couldn&apos;t check for warnings, so some may be missing.
        </WarningsDownNotice>
      )}
      {!isEmpty && <MessageList items={items} />}
      {isEmpty && sync.isPending && <Skeleton heights={[64, 64, 64]} label="Loading messages" />}
      {isEmpty && isLoaded && sync.isSuccess && <EmptyInbox />}
    </Page>
  );
}
