import { StyleSheet, View } from 'react-native';
import { COVERAGE_NOTE, DISCLAIMER, PRODUCT_NAME } from '../../core/notices.js';
import { Button } from '../components/shared/Button';
import { Mark } from '../components/shared/Mark';
import { Page } from '../components/shared/Page';
import { RoundIcon } from '../components/shared/RoundIcon';
import { Text } from '../components/shared/Text';
import { useLayout } from '../context/useLayout';
import { changeSettings } from '../context/useSettings';
import { useDeviceLocation } from '../hooks/shared/useDeviceLocation';
import { BellIcon, LocateFixedIcon, MapIcon, SearchIcon } from '../styles/icons';

const LINES = [
  [SearchIcon, 'Look up hail at an address.'],
  [BellIcon, 'Get storm warnings.'],
  [MapIcon, COVERAGE_NOTE],
];

// A shorter screen needs the room for the buttons.
const MARK_FROM_HEIGHT = 760;

const finish = () => changeSettings({ isOnboarded: true });

export function OnboardingScreen() {
  const { locate, isLocating } = useDeviceLocation();
  const { height } = useLayout();
  return (
    <Page title={PRODUCT_NAME}>
      {height >= MARK_FROM_HEIGHT && (
        <View style={styles.mark}>
          <Mark size={150} />
        </View>
      )}
      <View style={styles.lines}>
        {LINES.map(([icon, words]) => (
          <View key={words} style={styles.line}>
            <RoundIcon icon={icon} size={32} />
            <Text style={styles.words}>{words}</Text>
          </View>
        ))}
      </View>
      <Text kind="caption" tone="muted">
        {DISCLAIMER}
      </Text>
      <View style={styles.block}>
        <Button
          title="Use my location"
          note="For the map, risk and forecast"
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
  lines: { gap: 10 },
  line: { flexDirection: 'row', alignItems: 'center', gap: 14 },
  words: { flex: 1 },
  block: { gap: 6 },
});
