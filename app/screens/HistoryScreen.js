import { Page } from '../components/shared/Page';

export const HistoryScreen = () => <Page title="History" />;
