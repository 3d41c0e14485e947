import { Page } from '../components/shared/Page';

export const DashboardScreen = () => <Page title="Dashboard" />;
