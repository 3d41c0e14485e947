import { useMutation } from '@tanstack/react-query';
import { historyDocument } from '../../../core/history/pdf/document.js';
import { usePlan } from '../../context/PlanContext';
import { useToast } from '../../context/ToastContext';
import { PAGE_MARGIN_POINTS, sharePdf } from '../../services/pdf';
import { SIZE_COLORS } from '../../styles/colors';

const PAGE_STYLE = {
  sizeColors: SIZE_COLORS.map(({ ground }) => ground),
  marginPoints: PAGE_MARGIN_POINTS,
};

/** `share({ place, history, askedDate })` makes the PDF for Pro, or else opens the Paywall. */
export function useSharePdf() {
  const { requirePro } = usePlan();
  const showToast = useToast();
  const { mutate, isPending } = useMutation({
    mutationFn: (content) =>
      sharePdf(historyDocument({ ...content, ...PAGE_STYLE, now: Date.now() })),
    onError: () => showToast({ message: "Couldn't make or share the PDF. Try again." }),
  });
  const share = (content) =>
    requirePro('A dated, sourced PDF of this history needs Pro.', () => mutate(content));
  return { share, isSharing: isPending };
}
