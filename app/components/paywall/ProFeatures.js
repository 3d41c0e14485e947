import { StyleSheet, View } from 'react-native';
import { BellIcon, CalendarIcon, FileTextIcon, RadarIcon, SearchIcon } from '../../styles/icons';
import { RoundIcon } from '../shared/RoundIcon';
import { Text } from '../shared/Text';

const FEATURES = [
  [SearchIcon, 'Unlimited address lookups'],
  [FileTextIcon, 'Dated, sourced PDF reports'],
  [CalendarIcon, 'Every storm since 2015 on the map'],
  [BellIcon, 'More alert areas, with report alerts'],
  [RadarIcon, 'Radar replay, street view, roof pitch'],
];

export const ProFeatures = () => (
  <View style={styles.list}>
    {FEATURES.map(([icon, words]) => (
      <View key={words} style={styles.feature}>
        <RoundIcon icon={icon} size={36} />
        <Text style={styles.words}>{words}</Text>
      </View>
    ))}
  </View>
);

const styles = StyleSheet.create({
  list: { flexGrow: 1, gap: 12 },
  feature: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  words: { flex: 1 },
});
