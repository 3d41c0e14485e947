import { Page } from '../components/shared/Page';

export const AlertAreasScreen = () => <Page title="AlertAreas" />;
