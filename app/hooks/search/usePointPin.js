import { useMutation } from '@tanstack/react-query';
import { isInCoverageBox } from '../../../core/geo.js';
import { COVERAGE_NOTE } from '../../../core/notices.js';
import { fetchTown } from '../../api/geocode';
import { useToast } from '../../context/ToastContext';

const OUTSIDE = `We have no reports for that spot. ${COVERAGE_NOTE}`;

/** `{ town }`, which is null with no signal, or `{ isOutside }`. */
async function surroundingsOf(point) {
  if (!isInCoverageBox(point)) return { isOutside: true };
  return fetchTown(point).then(
    (town) => ({ town }),
    (error) => ({ town: null, isOutside: error.status === 404 }),
  );
}

/**
 * `pin(given)` calls `onPoint(point, town)` with what `findPoint(given)` resolves to. Once the
 * component has gone, or after `giveUp`, the user has moved on, and a late answer places nothing.
 */
export function usePointPin(findPoint, onPoint) {
  const showToast = useToast();
  const { mutate, reset, isPending } = useMutation({
    async mutationFn(given) {
      const point = await findPoint(given);
      return { point, ...(point && (await surroundingsOf(point))) };
    },
  });
  function onSuccess({ point, town, isOutside }) {
    if (isOutside) showToast({ message: OUTSIDE });
    else if (point) onPoint(point, town);
  }
  return { isBusy: isPending, pin: (given) => mutate(given, { onSuccess }), giveUp: reset };
}
