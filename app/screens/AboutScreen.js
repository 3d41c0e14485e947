import Constants from 'expo-constants';
import { DISCLAIMER, PRODUCT_NAME } from '../../core/notices.js';
import { Group } from '../components/shared/Group';
import { Page } from '../components/shared/Page';
import { Row } from '../components/shared/Row';
import { Text } from '../components/shared/Text';

const CREDITS = {
  'Final storm reports':
    'Storm Events Database, NOAA National Centers for Environmental Information',
  'Preliminary reports and radar':
    'National Weather Service, archived by the Iowa Environmental Mesonet at Iowa State University',
  "Radar's estimate of hail": 'Multi-Radar/Multi-Sensor System (MESH), NOAA',
  'Warnings, outlooks and forecasts':
    'National Weather Service, its Storm Prediction Center and its National Blend of Models',
  'Streets and outlines': 'U.S. Census Bureau',
  'Towns and ZIP codes': 'GeoNames (geonames.org, CC BY 4.0) and the U.S. Census Bureau',
};

const PRIVACY =
  'There is no account. Our server answers your searches and keeps no record of them. It stores ' +
  'your alert areas and their messages under a random id. Recent searches and saved histories ' +
  'stay on this device.';

export const AboutScreen = ({ navigation }) => (
  <Page title="About" onBack={navigation.goBack}>
    <Group>
      <Row title="Disclaimer" detail={DISCLAIMER} />
      <Row title="Privacy" detail={PRIVACY} />
    </Group>
    <Group title="Data credits">
      {Object.entries(CREDITS).map(([title, detail]) => (
        <Row key={title} title={title} detail={detail} />
      ))}
    </Group>
    <Text kind="caption" tone="muted" centered>
      {PRODUCT_NAME} {Constants.expoConfig?.version}
    </Text>
  </Page>
);
