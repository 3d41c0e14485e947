import { Page } from '../components/shared/Page';

export const ReplayScreen = () => <Page title="Replay" />;
