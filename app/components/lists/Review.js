import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { joined } from '../../../core/history/dayWords.js';
import { reviewOf } from '../../../core/lists/review.js';
import { addressCount } from '../../../core/lists/tally.js';
import { MOST_KEPT } from '../../../core/search/addresses.js';
import { countOf } from '../../../core/units.js';
import { useToast } from '../../context/ToastContext';
import { useLayout } from '../../context/useLayout';
import { useAddresses } from '../../hooks/search/useAddresses';
import { keepAll } from '../../services/search/addresses';
import { PAGE_PADDING } from '../../styles/metrics';
import { Button } from '../shared/Button';
import { Dialog } from '../shared/Dialog';
import { Notice } from '../shared/Notice';
import { Panes } from '../shared/Panes';
import { Heading } from '../shared/Text';
import { TopBar } from '../shared/TopBar';
import { ReviewList } from './ReviewList';

/** A list as it was read, and the button that keeps it. */
export function Review({ text, rows, near, edits }) {
  const navigation = useNavigation();
  const showToast = useToast();
  const { insets } = useLayout();
  const { addresses } = useAddresses();
  const [choices, setChoices] = useState(undefined);
  const [leaving, setLeaving] = useState(null);
  const review = reviewOf({ text, rows }, addresses, { edits, choices });
  const { results, excess, leftOutCount, unreadCount, repeatCount, keptCount } = review;

  usePreventRemove(Boolean(edits || choices), ({ data: { action } }) =>
    action.type === 'POP_TO' ? navigation.dispatch(action) : setLeaving(action),
  );

  async function keep() {
    const undo = await keepAll(results);
    if (!undo) return;
    navigation.popTo('Kept');
    const message = `Kept ${addressCount(results.length)}`;
    showToast({ message, action: { title: 'Undo', onPress: undo } });
  }

  function take(lines, isTaken) {
    const changed = lines.map(({ line }) => [line, { ...edits?.[line], isTaken }]);
    navigation.setParams({ edits: { ...edits, ...Object.fromEntries(changed) } });
  }

  const note = joined(
    keptCount > 0 && `${keptCount} kept already`,
    repeatCount > 0 && countOf(repeatCount, 'repeat'),
    leftOutCount > 0 && `${countOf(leftOutCount, 'line')} left out`,
    unreadCount > 0 && `${countOf(unreadCount, 'date')} not read`,
  );
  return (
    <Panes>
      <TopBar onBack={navigation.goBack}>
        <Heading level={1}>Review {countOf(rows.length, 'line')}</Heading>
      </TopBar>
      <ReviewList
        review={review}
        onTake={take}
        onCorrect={(line) => navigation.navigate('ListLine', { line, near, edits })}
        onChoose={(dispute, version) => setChoices({ ...choices, [dispute.line]: version.line })}
      />
      <View style={[styles.foot, { paddingBottom: insets.bottom + 12 }]}>
        {excess > 0 && (
          <Notice caution>
            {`You can keep ${MOST_KEPT} addresses. Leave out ${excess} more, or remove some that are kept.`}
          </Notice>
        )}
        <Button
          title={`Keep ${addressCount(results.length)}`}
          note={note || undefined}
          disabled={results.length === 0 || excess > 0}
          onPress={keep}
        />
      </View>
      {leaving && (
        <Dialog
          title="Leave this list?"
          message="It is not kept yet, and your corrections will be lost."
          confirm={{ title: 'Leave', look: 'danger', onPress: () => navigation.dispatch(leaving) }}
          onCancel={() => setLeaving(null)}
        />
      )}
    </Panes>
  );
}

const styles = StyleSheet.create({
  foot: { gap: 8, paddingHorizontal: PAGE_PADDING, paddingTop: 8 },
});
