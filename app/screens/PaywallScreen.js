import { Page } from '../components/shared/Page';

export const PaywallScreen = () => <Page title="Paywall" />;
