import { useState } from 'react';
import { usePlan } from '../../context/PlanContext';
import { useRecord } from '../../context/useRecord';
import { useSharePdf } from '../../hooks/pdf/useSharePdf';
import { preparerRecord } from '../../services/pdf/preparer';
import { Button } from '../shared/Button';
import { Sheet } from '../shared/Sheet';
import { PdfForm } from './PdfForm';

/** Opens the PDF's options for Pro, and the Paywall for others. */
export function SharePdfButton({ place, history, question }) {
  const { requirePro } = usePlan();
  const preparer = useRecord(preparerRecord);
  const [isOpen, setOpen] = useState(false);
  const open = () =>
    requirePro('A dated, sourced PDF of this history needs Pro.', () => setOpen(true));
  const sharing = useSharePdf();
  function close() {
    sharing.cancel();
    setOpen(false);
  }
  return (
    <>
      <Button title="PDF" aria-label="Share PDF" look="plain" small onPress={open} />
      {isOpen && preparer.isLoaded && (
        <Sheet title="Share PDF" onLeaving={sharing.cancel} onClose={close}>
          <PdfForm
            content={{ place, history, question }}
            preparer={preparer.value}
            sharing={sharing}
            onShared={close}
          />
        </Sheet>
      )}
    </>
  );
}
