import { useIsFocused } from '@react-navigation/native';
import { Platform, ScrollView, StyleSheet, View } from 'react-native';
import { usePinMove } from '../../hooks/search/usePinMove';
import { useBackKey } from '../../hooks/shared/useBackKey';
import { Button } from '../shared/Button';
import { Heading, Text } from '../shared/Text';

const HOW_TO = Platform.select({
  web: 'Drag or tap the map until the crosshair is on the lot.',
  default: 'Drag or tap the map until the crosshair is on the roof.',
});

/** Takes the card's place while the map moves under the crosshair. */
export function MovePanel({ address }) {
  const { isBusy, pin, cancel, reset } = usePinMove(address);
  useBackKey(useIsFocused() ? cancel : null);
  return (
    <ScrollView contentContainerStyle={styles.panel}>
      <Heading kind="value">Move pin</Heading>
      <Text kind="label" tone="muted">
        {HOW_TO}
      </Text>
      <View style={styles.buttons}>
        <Button title="Cancel" look="secondary" onPress={cancel} style={styles.button} />
        <Button title="Set pin" busy={isBusy} onPress={pin} style={styles.button} />
      </View>
      {address.place.origin && (
        <Button title="Back to where search put it" look="plain" small onPress={reset} />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  panel: { gap: 4, padding: 16 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: 8, marginTop: 8 },
  button: { flexGrow: 1 },
});
