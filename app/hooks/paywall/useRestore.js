import { useMutation } from '@tanstack/react-query';
import { usePlan } from '../../context/PlanContext';
import { useToast } from '../../context/ToastContext';

/** Restores a purchase and says how it went. */
export function useRestore() {
  const { restore } = usePlan();
  const showToast = useToast();
  return useMutation({
    mutationFn: restore,
    onSuccess: ({ isPro }) =>
      showToast({ message: isPro ? 'Pro is restored.' : 'No active subscription was found.' }),
    onError: ({ message }) => showToast({ message }),
  });
}
