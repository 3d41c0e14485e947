import { useState } from 'react';
import { countOf } from '../../../core/units.js';
import { useAddresses } from '../../hooks/search/useAddresses';
import { TrashIcon } from '../../styles/icons';
import { Dialog } from '../shared/Dialog';
import { Row } from '../shared/Row';

export function ClearRecentsRow() {
  const { recents, kept, clearRecents } = useAddresses();
  const [isAsking, setAsking] = useState(false);

  function confirm() {
    clearRecents();
    setAsking(false);
  }

  return (
    <>
      <Row
        icon={TrashIcon}
        title="Clear recent searches"
        detail={recents.length ? `${countOf(recents.length, 'place')} saved` : 'None saved'}
        disabled={!recents.length}
        trailing={null}
        onPress={() => setAsking(true)}
      />
      {isAsking && (
        <Dialog
          title="Clear recent searches?"
          message={`Their dates, claims and saved histories are removed too.${kept.length > 0 ? ' Kept addresses stay.' : ''}`}
          confirm={{ title: 'Clear', look: 'danger', onPress: confirm }}
          onCancel={() => setAsking(false)}
        />
      )}
    </>
  );
}
