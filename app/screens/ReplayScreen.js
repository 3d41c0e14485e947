import { StyleSheet, View } from 'react-native';
import { shortDate } from '../../core/dates.js';
import { ReplayMap } from '../components/layers/ReplayMap';
import { Heading, Text } from '../components/shared/Text';
import { TopBar } from '../components/shared/TopBar';

export function ReplayScreen({ navigation, route }) {
  const { report } = route.params;
  return (
    <View style={styles.screen}>
      <TopBar onBack={navigation.goBack}>
        <Heading level={1}>Radar replay</Heading>
        <Text kind="caption" tone="muted" centered>
          {`${shortDate(report.localDate)}, ${report.localTimeLabel}`}
        </Text>
      </TopBar>
      <ReplayMap report={report} />
    </View>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
