import { Page } from '../components/shared/Page';

export const OnboardingScreen = () => <Page title="Onboarding" />;
