import { TIPS } from '../../core/tips.js';
import { Group } from '../components/shared/Group';
import { Page } from '../components/shared/Page';
import { Row } from '../components/shared/Row';

export const TipsScreen = ({ navigation }) => (
  <Page title="Tips" onBack={navigation.goBack}>
    <Group>
      {Object.values(TIPS).map(({ title, text }) => (
        <Row key={title} title={title} detail={text} />
      ))}
    </Group>
  </Page>
);
