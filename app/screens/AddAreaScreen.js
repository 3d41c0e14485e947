import { Page } from '../components/shared/Page';

export const AddAreaScreen = () => <Page title="AddArea" />;
