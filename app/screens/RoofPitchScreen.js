import { Page } from '../components/shared/Page';

export const RoofPitchScreen = () => <Page title="RoofPitch" />;
