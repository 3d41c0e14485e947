import { useState } from 'react';
import { View } from 'react-native';
import { isKeepable } from '../../core/lists/review.js';
import { addressFrom, nameOf } from '../../core/search/address.js';
import { ResultRow } from '../components/search/ResultRow';
import { Field } from '../components/shared/Field';
import { Notice, retryAction } from '../components/shared/Notice';
import { Page } from '../components/shared/Page';
import { Text } from '../components/shared/Text';
import { usePlaceSearch } from '../hooks/search/usePlaceSearch';

/** Corrects one ListLine of a review. Its date and claim number stay with it. */
export function ListLineScreen({ navigation, route }) {
  const { line, near, edits } = route.params;
  // An unsure line's other readings are in its own words alone.
  const isSettled = line.address && line.kind !== 'unsure';
  const [text, setText] = useState(isSettled ? nameOf(line.address).label : line.pasted);
  const { places, status, query } = usePlaceSearch(text, near);
  const results = places.filter(isKeepable).map((place) => ({ ...line.details, ...place }));

  function choose(result) {
    const edited = { ...edits, [line.line]: { result, isTaken: true } };
    navigation.popTo('ListReview', { edits: edited }, { merge: true });
  }

  return (
    <Page title={`Line ${line.line}`} onBack={navigation.goBack}>
      <Text kind="label" numberOfLines={4} selectable>
        {line.pasted}
      </Text>
      <Field label="Its address" value={text} autoCapitalize="words" onChangeText={setText} />
      {query.isError && (
        <Notice caution action={retryAction(query)}>
          {query.error.message}
        </Notice>
      )}
      {results.length === 0 && !query.isError && (
        <Text kind="label" tone="muted" role="status">
          {status === 'loading'
            ? 'Searching…'
            : 'Type a house number, a street, and a town or ZIP.'}
        </Text>
      )}
      <View>
        {results.map((result) => (
          <ResultRow
            key={`${result.address} ${result.label} ${result.lat}`}
            address={addressFrom(result)}
            onFill={setText}
            onPress={() => choose(result)}
          />
        ))}
      </View>
    </Page>
  );
}
