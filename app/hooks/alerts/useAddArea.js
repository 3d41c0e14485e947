import { useMutation } from '@tanstack/react-query';
import { areaNameOf, mayAddArea } from '../../../core/alerts/areas.js';
import { OFFICE_BY_CODE } from '../../../core/alerts/offices.js';
import { findOfficeCodes } from '../../api/alerts';
import { usePlan } from '../../context/PlanContext';
import { useToast } from '../../context/ToastContext';
import { addArea } from '../../services/alerts/areas';
import { useAreas } from './useAreas';

/** Returns a function that runs its action if one more area is allowed, or else after a purchase. */
export function useAreaLimit() {
  const areas = useAreas();
  const { isPro, openPaywall } = usePlan();
  return (action) =>
    mayAddArea(areas, isPro)
      ? action()
      : openPaywall('More than one alert area needs Pro.', action);
}

/**
 * `addOffice(code, place?)` saves an area and calls `onAdded`. `addPlace(place)` does so
 * for a place's office; if several offices share its county, `lookup.data` lists them to pick from.
 */
export function useAddArea(onAdded) {
  const showToast = useToast();
  const areas = useAreas();
  const withinLimit = useAreaLimit();

  function addOffice(officeCode, place = OFFICE_BY_CODE.get(officeCode).town) {
    const name = areaNameOf(place);
    const twin = areas.find((area) => area.officeCode === officeCode);
    if (twin) {
      showToast({ message: `Your area "${twin.name}" already covers ${name}.` });
      return;
    }
    withinLimit(() => {
      addArea({ officeCode, name, point: place });
      onAdded?.();
    });
  }

  const lookup = useMutation({ mutationFn: findOfficeCodes });
  const addPlace = (place) =>
    lookup.mutate(place, {
      onSuccess: (codes) => codes.length === 1 && addOffice(codes[0], place),
    });

  return { addOffice, addPlace, lookup };
}
