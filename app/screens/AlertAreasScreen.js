import {
  LateAlertsNotice,
  NotificationsOffNotice,
  UnsentChangesNotice,
} from '../components/alerts/AlertNotices';
import { AreaList } from '../components/alerts/AreaList';
import { Page } from '../components/shared/Page';

export const AlertAreasScreen = ({ navigation }) => (
  <Page title="Alert Areas" onBack={navigation.goBack}>
    <NotificationsOffNotice />
    <UnsentChangesNotice />
    <LateAlertsNotice />
    <AreaList />
  </Page>
);
