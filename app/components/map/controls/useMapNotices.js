import { isWithin } from '../../../../core/mercator.js';
import { STATE_BY_CODE } from '../../../../core/states.js';
import { usePlan } from '../../../context/PlanContext';
import { useIncludeState } from '../../../context/useMapFilter';
import { boundsOfStates, stateAt } from '../../../services/map/stateShapes';
import { retryAction } from '../../shared/Notice';

const CAUTIONS = ['tooMany', 'fault', 'gap'];

/** The state in the middle of `view`, if the user has left the filter's states for it. */
function strayedInto(view, states) {
  const state = stateAt(view);
  if (!state || states.includes(state)) return null;
  const { south, north, west, east } = boundsOfStates(states);
  const corners = [
    { lat: south, lon: west },
    { lat: north, lon: east },
  ];
  return corners.every((corner) => isWithin(corner, view.bounds)) ? null : state;
}

/** Whatever must be said about the reports, gravest first, with a Notice's `caution` and `action`. */
export function useMapNotices({ notices, query, states }, { view, onFilter }) {
  const includeState = useIncludeState();
  const { isPro } = usePlan();
  const actions = {
    fault: query && retryAction(query),
    tooMany: { title: 'Filter', onPress: onFilter },
  };
  const said = notices.map((notice) => ({
    ...notice,
    caution: CAUTIONS.includes(notice.kind),
    action: actions[notice.kind],
  }));
  const state = states && strayedInto(view, states);
  if (!state) return said;
  const { name } = STATE_BY_CODE.get(state);
  const strayed = {
    kind: 'strayed',
    brief: `${name} is not shown`,
    text: `Reports in ${name} are not shown.`,
    action: { title: 'Show', onPress: () => includeState({ state }, { adds: isPro }) },
  };
  return said[0]?.caution ? [...said, strayed] : [strayed, ...said];
}
