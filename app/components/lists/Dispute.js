import { StyleSheet, View } from 'react-native';
import { lossLine } from '../../../core/lists/review.js';
import { nameOf } from '../../../core/search/address.js';
import { Group } from '../shared/Group';
import { Row } from '../shared/Row';
import { Text } from '../shared/Text';
import { Tick } from './Tick';

/** One address whose lines, or whose saved record, give different dates or claims. */
export function Dispute({ dispute, onChoose }) {
  const { versions, chosen } = dispute;
  const { label, title } = nameOf(chosen.address);
  return (
    <View role="radiogroup" aria-label={label} style={styles.dispute}>
      <Text kind="row">{title}</Text>
      <Group>
        {versions.map((version) => (
          <Row
            key={version.line ?? 'saved'}
            haptic
            role="radio"
            aria-checked={version === chosen}
            title={lossLine(version.address)}
            detail={version.line ? `Line ${version.line}` : 'As saved'}
            trailing={<Tick round isOn={version === chosen} />}
            onPress={() => onChoose(dispute, version)}
          />
        ))}
      </Group>
    </View>
  );
}

const styles = StyleSheet.create({
  dispute: { gap: 8, padding: 8 },
});
