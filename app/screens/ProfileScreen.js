import { NewsRow } from '../components/alerts/NewsRow';
import { ClearRecentsRow } from '../components/profile/ClearRecentsRow';
import { SettingChoice } from '../components/profile/SettingChoice';
import { SubscriptionGroup } from '../components/profile/SubscriptionGroup';
import { Group } from '../components/shared/Group';
import { Page } from '../components/shared/Page';
import { Row } from '../components/shared/Row';
import { BellIcon, InfoIcon, LightbulbIcon, RulerIcon, SunMoonIcon } from '../styles/icons';

const UNITS = { us: 'Inches, mph, °F', metric: 'Millimeters, km/h, °C' };
const THEMES = { system: 'Follow the system', light: 'Light', dark: 'Dark' };

export const ProfileScreen = ({ navigation }) => (
  <Page title="Profile">
    <SubscriptionGroup />
    <Group title="Notifications">
      <Row icon={BellIcon} title="Alert Areas" onPress={() => navigation.navigate('AlertAreas')} />
      <NewsRow />
    </Group>
    <Group title="Display">
      <SettingChoice icon={RulerIcon} title="Units" setting="units" choices={UNITS} />
      <SettingChoice icon={SunMoonIcon} title="Theme" setting="theme" choices={THEMES} />
    </Group>
    <Group title="More">
      <Row icon={LightbulbIcon} title="Tips" onPress={() => navigation.navigate('Tips')} />
      <ClearRecentsRow />
      <Row
        icon={InfoIcon}
        title="About and disclaimer"
        onPress={() => navigation.navigate('About')}
      />
    </Group>
  </Page>
);
