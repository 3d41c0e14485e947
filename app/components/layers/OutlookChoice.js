import { StyleSheet, View } from 'react-native';
import { OUTLOOK_DAYS } from '../../../core/outlook.js';
import { changeLayers, useLayers } from '../../hooks/layers/useLayers';
import { Chip, Chips } from '../shared/Chip';
import { Heading } from '../shared/Text';

const KIND_TITLES = { severe: 'Severe storms', hail: 'Hail' };

const daysOf = (kind) => Array.from({ length: OUTLOOK_DAYS[kind] }, (_, index) => index + 1);

export function OutlookChoice() {
  const { outlook } = useLayers();
  const show = (kind, day) =>
    changeLayers({ outlook: { kind, day: Math.min(day, OUTLOOK_DAYS[kind]) } });
  return (
    <View style={styles.choice}>
      <Heading kind="label" tone="muted" level={3}>
        Risk outlook
      </Heading>
      <Chips label="Risk outlook">
        <Chip title="Off" selected={!outlook} onPress={() => changeLayers({ outlook: null })} />
        {Object.entries(KIND_TITLES).map(([kind, title]) => (
          <Chip
            key={kind}
            title={title}
            selected={outlook?.kind === kind}
            onPress={() => show(kind, outlook?.day ?? 1)}
          />
        ))}
      </Chips>
      {outlook && (
        <Chips label="Outlook day">
          {daysOf(outlook.kind).map((day) => (
            <Chip
              key={day}
              title={`Day ${day}`}
              selected={outlook.day === day}
              onPress={() => show(outlook.kind, day)}
            />
          ))}
        </Chips>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ choice: { gap: 8 } });
