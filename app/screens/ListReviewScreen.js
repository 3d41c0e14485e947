import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { MAX_LIST_LENGTH, TOO_LONG } from '../../core/lists/limits.js';
import { formatNear } from '../../core/search/searchText.js';
import { listQuery } from '../api/lists';
import { PasteForm } from '../components/lists/PasteForm';
import { Review } from '../components/lists/Review';
import { Page } from '../components/shared/Page';
import { Skeleton } from '../components/shared/Skeleton';
import { useMapCamera } from '../context/MapCameraContext';

/** Its params are the pasted `text`, if there is one yet, and the `edits` of its lines. */
export function ListReviewScreen({ navigation, route }) {
  const { text = '', edits } = route.params;
  const { getCenter } = useMapCamera();
  const [near] = useState(() => formatNear(getCenter()));
  const isTooLong = text.length > MAX_LIST_LENGTH;
  const query = useQuery({ ...listQuery(text, near), enabled: text !== '' && !isTooLong });
  const { data: rows, error, isLoading } = query;

  if (rows?.length > 0) return <Review text={text} rows={rows} near={near} edits={edits} />;

  const read = (typed) =>
    typed === text && error ? query.refetch() : navigation.setParams({ text: typed });
  const fault = isTooLong ? TOO_LONG : rows ? 'That text has no addresses.' : error?.message;
  return (
    <Page title="Add a list" onBack={navigation.goBack}>
      {isLoading ? (
        <Skeleton heights={[92, 72, 72, 72]} label="Reading the list" />
      ) : (
        <PasteForm text={text} fault={fault} onRead={read} />
      )}
    </Page>
  );
}
