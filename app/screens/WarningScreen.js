import { WarningsDownNotice } from '../components/alerts/AlertNotices';
import { MessageText } from '../components/alerts/MessageText';
import { Notice } from '../components/shared/Notice';
import { Page } from '../components/shared/Page';
import { useAlerts } from '../context/AlertsContext';

export function WarningScreen({ navigation, route }) {
  const { warnings, isCurrent } = useAlerts().check;
  const opened = route.params.warning;
  const latest = warnings.find(({ id }) => id === opened.id);
  return (
    <Page title="Warning" onBack={navigation.goBack}>
      <WarningsDownNotice>
        Couldn&apos;t check this warning. It may have changed.
      </WarningsDownNotice>
      {isCurrent && !latest && <Notice>This warning has ended.</Notice>}
      <MessageText item={latest ?? opened} />
    </Page>
  );
}
