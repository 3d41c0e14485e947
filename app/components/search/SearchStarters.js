import { useNavigation } from '@react-navigation/native';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { SAMPLE_ADDRESS } from '../../../core/notices.js';
import { devicePin } from '../../../core/search/pins.js';
import { useTheme } from '../../context/ThemeContext';
import { useIsSample } from '../../context/useIsSample';
import { useAddresses } from '../../hooks/search/useAddresses';
import { usePointPin } from '../../hooks/search/usePointPin';
import { useDeviceLocation } from '../../hooks/shared/useDeviceLocation';
import { BookmarkIcon, LocateFixedIcon, SparklesIcon } from '../../styles/icons';
import { Press } from '../shared/Press';
import { RoundIcon } from '../shared/RoundIcon';
import { Heading, Text } from '../shared/Text';

/** Shown before anything is typed. A new user also learns what can be. */
export function SearchStarters({ box }) {
  const isSample = useIsSample();
  const { locate } = useDeviceLocation();
  const device = usePointPin(locate, (fix, town) => box.choose({ result: devicePin(fix, town) }));
  return (
    <>
      {box.isNewUser && (
        <View style={styles.lesson}>
          <Heading>Was hail reported near you?</Heading>
          <Text kind="label" tone="muted">
            Type or paste a street address with its town or ZIP for the most exact answer. A town, a
            ZIP or coordinates work too.
          </Text>
        </View>
      )}
      {isSample && <SampleStarter box={box} />}
      <Starter
        icon={LocateFixedIcon}
        title={device.isBusy ? 'Finding your location…' : 'Use my location'}
        busy={device.isBusy}
        onPress={device.pin}
      />
      <KeptStarter />
    </>
  );
}

function KeptStarter() {
  const navigation = useNavigation();
  const { length } = useAddresses().kept;
  return (
    <Starter
      icon={BookmarkIcon}
      title={length > 0 ? `Kept addresses · ${length}` : 'Kept addresses'}
      onPress={() => navigation.navigate('Kept')}
    />
  );
}

export const SampleStarter = ({ box }) => (
  <Starter
    icon={SparklesIcon}
    title={`Try ${SAMPLE_ADDRESS}`}
    onPress={() => box.fill(SAMPLE_ADDRESS)}
  />
);

function Starter({ icon, title, busy, onPress }) {
  const { colors } = useTheme();
  return (
    <Press haptic disabled={busy} onPress={onPress} style={styles.starter}>
      <RoundIcon icon={icon} size={36} />
      <Text tone="accentText" style={styles.title}>
        {title}
      </Text>
      {busy && <ActivityIndicator aria-hidden color={colors.accent} />}
    </Press>
  );
}

const styles = StyleSheet.create({
  lesson: { gap: 4, padding: 10 },
  starter: { flexDirection: 'row', alignItems: 'center', gap: 12, padding: 8 },
  title: { flex: 1 },
});
