import { Page } from '../components/shared/Page';

export const ProfileScreen = () => <Page title="Profile" />;
