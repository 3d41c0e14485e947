import { StyleSheet, View } from 'react-native';
import { DISCLAIMER, PRODUCT_NAME } from '../../core/notices.js';
import { Button } from '../components/shared/Button';
import { Mark } from '../components/shared/Mark';
import { Page } from '../components/shared/Page';
import { Heading, Text } from '../components/shared/Text';
import { changeSettings } from '../context/useSettings';
import { useDeviceLocation } from '../hooks/shared/useDeviceLocation';
import { LocateFixedIcon } from '../styles/icons';

const finish = () => changeSettings({ isOnboarded: true });

export function OnboardingScreen() {
  const { locate, isLocating } = useDeviceLocation();
  return (
    <Page title={PRODUCT_NAME}>
      <Text kind="value">
        Was hail reported near an address, when, and how big? Public US storm reports since 2015.
      </Text>
      <View style={styles.mark}>
        <Mark size={150} />
      </View>
      <View style={styles.block}>
        <Heading>Before you rely on it</Heading>
        <Text kind="label" tone="muted">
          {DISCLAIMER}
        </Text>
      </View>
      <View style={styles.block}>
        <Button
          title="Use my location"
          note="For the map, risk and forecast where you are"
          icon={LocateFixedIcon}
          busy={isLocating}
          onPress={() => locate({ quietly: true }).then(finish)}
        />
        <Button title="Continue without it" look="plain" onPress={finish} />
      </View>
    </Page>
  );
}

const styles = StyleSheet.create({
  mark: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  block: { gap: 6 },
});
