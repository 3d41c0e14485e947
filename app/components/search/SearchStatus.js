import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { COVERAGE_NOTE } from '../../../core/notices.js';
import { nameOf } from '../../../core/search/address.js';
import { MAX_QUERY_LENGTH } from '../../../core/search/searchText.js';
import { countOf, withCommas } from '../../../core/units.js';
import { useIsSample } from '../../context/useIsSample';
import { WifiOffIcon } from '../../styles/icons';
import { Notice } from '../shared/Notice';
import { Text } from '../shared/Text';
import { SampleStarter } from './SearchStarters';

/** Search finds every point that we cover, and the town or ZIP of every house that has one. */
function noResultWords(typed) {
  if (/\d\.\d+[^\d.]+\d+\.\d/.test(typed)) return ['Outside our coverage', COVERAGE_NOTE];
  if (/(^|[\s,])\d+[a-z]?\s+\w/i.test(typed)) return ['Add the town or ZIP code'];
  return ['No match', `Check the spelling, or add the town and state or the ZIP. ${COVERAGE_NOTE}`];
}

function summaryOf({ search, rows, mustChoose }) {
  if (search.status === 'loading') return 'Searching…';
  if (search.status !== 'answered') return rows.length > 0 ? 'Recent' : '';
  if (rows.length === 0) return noResultWords(search.typed)[0];
  const count = countOf(rows.length, 'result');
  if (!mustChoose) return count;
  return `${count}. ${rows.length === 1 ? 'Choose it if it is right.' : 'Choose the one you mean.'}`;
}

function troubleOf({ status, typed, query }, isUnchecked) {
  if (status === 'tooLong') {
    return `That is ${withCommas(typed.length)} characters, and a search takes up to ${withCommas(MAX_QUERY_LENGTH)}. Keep just the address.`;
  }
  if (query.isError) return query.error.message;
  return isUnchecked ? "Couldn't get the streets there." : '';
}

/** The line above the rows, which a screen reader also speaks, and any trouble. */
export function SearchStatus({ box }) {
  const { search, rows, activeRow, mustChoose } = box;
  const summary = summaryOf(box);
  const isSample = useIsSample();
  const [best] = search.status === 'answered' ? search.places : [];
  const trouble = troubleOf(search, best?.unchecked && !isSample);
  const retry = { title: 'Retry', busy: search.query.isFetching, onPress: search.retry };
  const isEmpty = search.status === 'answered' && rows.length === 0;
  const help = isEmpty && noResultWords(search.typed)[1];
  const isAsking = mustChoose && search.status === 'answered' && !isEmpty;

  // A browser speaks the roles below by itself, and a phone must be told.
  const spoken = trouble || (search.status === 'answered' ? summary : '');
  useEffect(() => {
    if (spoken) AccessibilityInfo.announceForAccessibility(spoken);
  }, [spoken, search.typed]);

  return (
    <>
      {trouble !== '' && (
        <Notice
          caution
          icon={search.query.error?.isUnreachable ? WifiOffIcon : undefined}
          action={search.status !== 'tooLong' && retry}
          style={styles.trouble}
        >
          {trouble}
        </Notice>
      )}
      {isSample && best?.standIn && (
        <>
          <Notice style={styles.trouble}>The demo has only sample streets.</Notice>
          <SampleStarter box={box} />
        </>
      )}
      <Text
        role="status"
        kind={isEmpty ? 'row' : 'caption'}
        tone={isEmpty || isAsking ? 'text' : 'muted'}
        bold={isAsking}
        style={summary ? styles.line : styles.unseen}
      >
        {summary}
      </Text>
      {help && (
        <Text kind="label" tone="muted" style={styles.help}>
          {help}
        </Text>
      )}
      <Text aria-live="polite" style={styles.unseen}>
        {activeRow && nameOf(activeRow.address).label}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  trouble: { marginVertical: 2, borderRadius: 20 },
  line: { paddingHorizontal: 10, paddingTop: 8, paddingBottom: 2 },
  help: { paddingHorizontal: 10, paddingBottom: 10 },
  unseen: { position: 'absolute', width: 1, height: 1, overflow: 'hidden', opacity: 0 },
});
