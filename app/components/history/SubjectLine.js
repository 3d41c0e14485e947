import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { lookupsLeftWords } from '../../../core/search/quota.js';
import { useLookups } from '../../hooks/history/useLookups';
import { Text } from '../shared/Text';
import { OpeningLine } from './OpeningLine';

/** What a history is of, and the lookups left. A tap puts its `detail` in the place of any `note`. */
export function SubjectLine({ title, isDoubtful, note, detail }) {
  const { left } = useLookups();
  const [isOpen, setOpen] = useState(false);
  const tone = isDoubtful ? 'caution' : 'muted';
  return (
    <View>
      <View style={styles.line}>
        <OpeningLine isOpen={isOpen} onToggle={setOpen} tone={tone} bold={isDoubtful}>
          {title}
        </OpeningLine>
        {left !== null && (
          <Text kind="caption" tone="muted">
            {lookupsLeftWords(left)}
          </Text>
        )}
      </View>
      {(isOpen || note) && (
        <Text kind="caption" tone={tone} style={styles.detail}>
          {isOpen ? detail : note}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 12,
  },
  detail: { marginTop: -8, marginBottom: 8 },
});
