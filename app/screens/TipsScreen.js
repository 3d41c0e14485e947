import { Page } from '../components/shared/Page';

export const TipsScreen = () => <Page title="Tips" />;
