import { useState } from 'react';
import { streetsTable, streetsText } from '../../../../core/area/sharedStreets.js';
import { usePlan } from '../../../context/PlanContext';
import { useToast } from '../../../context/ToastContext';
import { useUnits } from '../../../context/useSettings';
import { useShareText } from '../../../hooks/shared/useShareText';
import { shareCsv } from '../../../services/shareCsv';
import { FileTextIcon, ListIcon, ShareIcon } from '../../../styles/icons';
import { Group } from '../../shared/Group';
import { IconButton } from '../../shared/IconButton';
import { Row } from '../../shared/Row';
import { Sheet } from '../../shared/Sheet';

/** Sends a StreetDay as a message or, with Pro, as a spreadsheet. */
export function ShareStreets({ day }) {
  const units = useUnits();
  const shareText = useShareText();
  const showToast = useToast();
  const { isPro, requirePro } = usePlan();
  const [isOpen, setOpen] = useState(false);

  function share() {
    setOpen(false);
    shareText(streetsText(day, units));
  }

  function exportTable() {
    setOpen(false);
    requirePro('Exporting a list of streets needs Pro.', () =>
      shareCsv(streetsTable(day, units)).catch(() =>
        showToast({ message: "Couldn't export the streets. Try again." }),
      ),
    );
  }

  return (
    <>
      <IconButton
        icon={ShareIcon}
        label="Share the streets"
        tone="accentText"
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <Sheet title="Share the streets" onClose={() => setOpen(false)}>
          <Group>
            <Row icon={FileTextIcon} title="Share as text" onPress={share} />
            <Row icon={ListIcon} title="Export CSV" locked={!isPro} onPress={exportTable} />
          </Group>
        </Sheet>
      )}
    </>
  );
}
