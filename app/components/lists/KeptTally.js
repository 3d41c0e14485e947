import { StyleSheet, View } from 'react-native';
import { tallyOf } from '../../../core/lists/tally.js';
import { usePlan } from '../../context/PlanContext';
import { useUnits } from '../../context/useSettings';
import { useExport } from '../../hooks/lists/useExport';
import { Button } from '../shared/Button';
import { Notice } from '../shared/Notice';
import { Text } from '../shared/Text';

/** What the `rows` in view come to, with the ways to check them and to export them. */
export function KeptTally({ rows, isAsked, isTyping, isChecking, error, checkAll }) {
  const { isPro } = usePlan();
  const { title, detail } = tallyOf(rows, isAsked, useUnits());
  const { start, isExporting } = useExport(rows, isTyping || isChecking);
  const button = { look: 'secondary', small: true, locked: !isPro, style: styles.button };
  return (
    <>
      <View style={styles.tally}>
        <View accessible role="status">
          <Text kind="value" bold>
            {title}
          </Text>
          {detail !== '' && (
            <Text kind="caption" tone="muted">
              {detail}
            </Text>
          )}
        </View>
        <View style={styles.buttons}>
          <Button {...button} title="Check all" busy={isChecking} onPress={checkAll} />
          <Button {...button} title="Export CSV" busy={isExporting} onPress={start} />
        </View>
      </View>
      {error && !isChecking && <Notice caution>{`Couldn't check. ${error.message}`}</Notice>}
    </>
  );
}

const styles = StyleSheet.create({
  tally: { gap: 10, paddingTop: 4 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  button: { flexGrow: 1 },
});
