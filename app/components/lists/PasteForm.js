import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { MAX_LIST_ROWS } from '../../../core/lists/limits.js';
import { Button } from '../shared/Button';
import { Field } from '../shared/Field';
import { Text } from '../shared/Text';

/** Where a list is pasted, or mended when its `text` was refused for a `fault`. */
export function PasteForm({ text, fault, onRead }) {
  const [typed, setTyped] = useState(text);
  return (
    <>
      <Field
        label="Rows from a spreadsheet or an e-mail"
        placeholder="Paste here, one address a line"
        multiline
        value={typed}
        error={typed === text ? fault : undefined}
        onChangeText={setTyped}
        inputStyle={styles.rows}
      />
      <Button title="Review" disabled={!typed.trim()} onPress={() => onRead(typed)} />
      <Text kind="caption" tone="muted">
        Up to {MAX_LIST_ROWS} rows, with columns in any order. Include the headings to bring each
        date of loss and claim number along. The list is saved only on this device.
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  rows: { height: 180, paddingVertical: 12, textAlignVertical: 'top' },
});
