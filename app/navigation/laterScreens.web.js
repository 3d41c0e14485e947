import { useQuery } from '@tanstack/react-query';
import { warmUpClocks } from '../../core/localTime.js';
import { keptOf } from '../../core/search/addresses.js';
import { partQuery } from '../api/parts';
import { queryClient } from '../api/queryClient';
import { Notice, retryAction } from '../components/shared/Notice';
import { Page } from '../components/shared/Page';
import { addressesRecord } from '../services/search/addressesRecord';

/** Unlike a part of a screen, a whole one needs a way back while it is missing. */
const screenOf = (part, name) =>
  function LaterScreen(props) {
    const query = useQuery(part);
    const Screen = query.data?.[name];
    if (Screen) return <Screen {...props} />;
    const hasFailed = query.errorUpdateCount > 0;
    return (
      <Page title={hasFailed ? 'This did not load' : 'Loading…'} onBack={props.navigation.goBack}>
        {hasFailed && (
          <Notice caution action={retryAction(query)}>
            Check the connection.
          </Notice>
        )}
      </Page>
    );
  };

const listsPart = partQuery('lists', () => import('./listsPart'));

// Whoever has a list may want it where there is no signal.
addressesRecord.load().then(async (addresses) => {
  if (keptOf(addresses).length === 0) return;
  await queryClient.prefetchQuery(listsPart);
  warmUpClocks(Date.now());
});

export const KeptScreen = screenOf(listsPart, 'KeptScreen');
export const ListLineScreen = screenOf(listsPart, 'ListLineScreen');
export const ListReviewScreen = screenOf(listsPart, 'ListReviewScreen');
