import { Page } from '../components/shared/Page';

export const AboutScreen = () => <Page title="About" />;
