import { Page } from '../components/shared/Page';

export const InboxScreen = () => <Page title="Inbox" />;
