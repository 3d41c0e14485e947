import { Page } from '../components/shared/Page';

export const MapScreen = () => <Page title="Map" />;
