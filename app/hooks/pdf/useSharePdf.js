import { useMutation } from '@tanstack/react-query';
import { answerOf } from '../../../core/history/answer.js';
import { historyDocument } from '../../../core/history/pdf/document.js';
import { swathDaysOf } from '../../../core/history/pdf/swaths.js';
import { fetchSwath } from '../../api/swath';
import { PAGE_MARGIN_POINTS, sharePdf } from '../../services/pdf/pdf';
import { SIZE_COLORS } from '../../styles/colors';

const PAGE_STYLE = {
  sizeColors: SIZE_COLORS.map(({ ground }) => ground),
  marginPoints: PAGE_MARGIN_POINTS,
};

async function makeAndShare(content) {
  const { place, history, question } = content;
  const now = Date.now();
  const days = swathDaysOf(answerOf(history, question, now));
  const fetched = await Promise.all(days.map(async (day) => [day, await fetchSwath(place, day)]));
  const swaths = Object.fromEntries(fetched);
  await sharePdf(historyDocument({ ...content, ...PAGE_STYLE, swaths, now }));
}

/** A mutation that takes `{ place, history, question, isShort, claim }`. */
export const useSharePdf = () => useMutation({ mutationFn: makeAndShare });
