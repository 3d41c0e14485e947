import { useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { shortDate } from '../../../../core/dates.js';
import { readTypedRange } from '../../../../core/map/filter.js';
import { useToday } from '../../../context/useClock';
import { Button } from '../../shared/Button';
import { Field } from '../../shared/Field';
import { SheetInput } from '../../shared/Sheet';

const ENDS = { from: 'First day', to: 'Last day' };

const written = ({ from, to }) => ({
  from: shortDate(from),
  to: shortDate(to),
});

export function CustomRange({ range, onChange }) {
  const today = useToday();
  const [texts, setTexts] = useState(() => written(range));
  const [faults, setFaults] = useState({});

  function apply() {
    const read = readTypedRange(texts, today);
    setFaults(read.faults ?? {});
    if (!read.range) return;
    setTexts(written(read.range));
    Keyboard.dismiss();
    onChange(read.range);
  }

  return (
    <>
      <View style={styles.fields}>
        {Object.entries(ENDS).map(([end, label]) => (
          <Field
            key={end}
            label={label}
            input={SheetInput}
            value={texts[end]}
            error={faults[end]}
            placeholder="5/3/2024"
            returnKeyType="done"
            selectTextOnFocus
            onChangeText={(text) => setTexts({ ...texts, [end]: text })}
            onSubmitEditing={apply}
            style={styles.field}
          />
        ))}
      </View>
      <Button title="Show these days" look="secondary" small onPress={apply} />
    </>
  );
}

const styles = StyleSheet.create({
  fields: { flexDirection: 'row', gap: 8 },
  field: { flex: 1 },
});
