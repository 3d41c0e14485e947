import { useState } from 'react';
import { usePlan } from '../../context/PlanContext';
import { useRecord } from '../../context/useRecord';
import { preparerRecord } from '../../services/pdf/preparer';
import { ShareIcon } from '../../styles/icons';
import { IconButton } from '../shared/IconButton';
import { Sheet } from '../shared/Sheet';
import { PdfForm } from './PdfForm';

/** Opens the PDF's options for Pro, and the Paywall for others. */
export function SharePdfButton({ place, history, question }) {
  const { requirePro } = usePlan();
  const preparer = useRecord(preparerRecord);
  const [isOpen, setOpen] = useState(false);
  const open = () =>
    requirePro('A dated, sourced PDF of this history needs Pro.', () => setOpen(true));
  const close = () => setOpen(false);
  return (
    <>
      <IconButton icon={ShareIcon} label="Share PDF" onPress={open} />
      {isOpen && preparer.isLoaded && (
        <Sheet title="Share PDF" onClose={close}>
          <PdfForm
            content={{ place, history, question }}
            preparer={preparer.value}
            onShared={close}
          />
        </Sheet>
      )}
    </>
  );
}
