import { useState } from 'react';
import { countOf } from '../../../core/units.js';
import { useRecents } from '../../hooks/search/useRecents';
import { TrashIcon } from '../../styles/icons';
import { Dialog } from '../shared/Dialog';
import { Row } from '../shared/Row';

export function ClearRecentsRow() {
  const { recents, clear } = useRecents();
  const [isAsking, setAsking] = useState(false);

  function confirm() {
    clear();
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
          message="The hail histories saved with them are removed too."
          confirm={{ title: 'Clear', look: 'danger', onPress: confirm }}
          onCancel={() => setAsking(false)}
        />
      )}
    </>
  );
}
