import { Page } from '../components/shared/Page';

export const MessageScreen = () => <Page title="Message" />;
