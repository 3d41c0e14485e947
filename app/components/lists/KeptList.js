import { memo, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ORDERS, inOrder } from '../../../core/lists/order.js';
import { fitsTyped } from '../../../core/search/searchRows.js';
import { useSend } from '../../context/BrowsingContext';
import { useTheme } from '../../context/ThemeContext';
import { useSettled } from '../../hooks/lists/useSettled';
import { useAddresses } from '../../hooks/search/useAddresses';
import { useListAnswers } from '../../hooks/search/useListAnswers';
import { useOpenAddress } from '../../hooks/search/useOpenAddress';
import { SearchIcon } from '../../styles/icons';
import { QuestionField } from '../history/QuestionField';
import { AddressRow } from '../search/AddressRow';
import { Chip, Chips } from '../shared/Chip';
import { EmptyState } from '../shared/EmptyState';
import { KeptField } from './KeptField';
import { KeptTally } from './KeptTally';
import { LongList } from './LongList';

/** On the way to 8/11/2023, 8/11/20 is a date too, and not worth asking for hundreds of addresses. */
const TYPING_PAUSE_MS = 350;

const KeptRow = memo(function KeptRow(props) {
  const { colors } = useTheme();
  return (
    <View style={[styles.row, { borderColor: colors.divider }]}>
      <AddressRow {...props} icon={null} />
    </View>
  );
});

/** The kept addresses under their search, question and order. `onList` is given a pasted list. */
export function KeptList({ onList }) {
  const { remove } = useAddresses();
  const openAddress = useOpenAddress();
  const send = useSend();
  const [text, setText] = useState('');
  const [question, setQuestion] = useState(null);
  const [order, setOrder] = useState(ORDERS.newest);
  const settled = useSettled(question, TYPING_PAUSE_MS);
  const answers = useListAnswers(settled);
  const typed = text.trim();
  const sorted = useMemo(() => inOrder(answers.rows, order), [answers.rows, order]);
  const rows = typed ? sorted.filter((address) => fitsTyped(address, typed)) : sorted;

  async function open(address) {
    await openAddress(address);
    if (settled) send('questionOffered', { question: settled });
  }

  function ask(asked) {
    setQuestion(asked);
    if (asked && order === ORDERS.newest) setOrder(ORDERS.hardest);
  }

  return (
    <LongList
      testID="kept-list"
      data={rows}
      renderItem={({ item }) => (
        <KeptRow address={item} typed={typed} onPress={open} onRemove={remove} />
      )}
      ListHeaderComponent={
        <>
          <KeptField text={text} onChangeText={setText} onList={onList} />
          <QuestionField question={question} onAsk={ask} />
          {rows.length > 0 && (
            <KeptTally
              {...answers}
              rows={rows}
              isAsked={settled !== null}
              isTyping={question !== settled}
            />
          )}
          <Chips label="Sort by">
            {Object.values(ORDERS).map((each) => (
              <Chip
                key={each.title}
                title={each.title}
                selected={each === order}
                onPress={() => setOrder(each)}
              />
            ))}
          </Chips>
        </>
      }
      ListEmptyComponent={
        <EmptyState icon={SearchIcon} title="No match">
          Try a street, town, ZIP, claim number or name.
        </EmptyState>
      }
    />
  );
}

const styles = StyleSheet.create({
  row: { borderBottomWidth: StyleSheet.hairlineWidth },
});
