import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { keptTable } from '../../../core/lists/keptTable.js';
import { usePlan } from '../../context/PlanContext';
import { useToast } from '../../context/ToastContext';
import { shareCsv } from '../../services/shareCsv';

/** It waits for a check that is under way, as one is right after a purchase. */
export function useExport(rows, isChecking) {
  const { requirePro } = usePlan();
  const showToast = useToast();
  const [isWanted, setWanted] = useState(false);
  const { mutate, isPending } = useMutation({
    onMutate: () => setWanted(false),
    mutationFn: () => shareCsv(keptTable(rows, Date.now())),
    onError: () => showToast({ message: "Couldn't export the list. Try again." }),
  });
  useEffect(() => void (isWanted && !isChecking && mutate()), [isWanted, isChecking, mutate]);

  return {
    isExporting: isWanted || isPending,
    start: () => requirePro('Exporting a list needs Pro.', () => setWanted(true)),
  };
}
