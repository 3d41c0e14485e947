import { isWithin } from '../../../../core/mercator.js';
import { STATE_BY_CODE } from '../../../../core/states.js';
import { useMapView } from '../../../context/MapViewContext';
import { boundsOfStates, stateAt } from '../../../services/stateShapes';
import { FLOATING_SHADOW } from '../../../styles/metrics';
import { Notice, retryAction } from '../../shared/Notice';
import { Tip } from '../../shared/Tip';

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

/** Whatever must be said about the reports or, when nothing must, the `tip`. */
export function MapNotices({ shown: { notices, query, states }, view, tip, onFilter }) {
  const { reach } = useMapView();
  const strayed = states && strayedInto(view, states);
  const actions = {
    fault: query && retryAction(query),
    tooMany: { title: 'Filter', onPress: onFilter },
  };

  if (!strayed && notices.length === 0) {
    return tip && <Tip key={tip} name={tip} style={FLOATING_SHADOW} />;
  }
  return (
    <>
      {strayed && (
        <Notice
          action={{ title: 'Show', onPress: () => reach({ state: strayed }) }}
          style={FLOATING_SHADOW}
        >
          Reports in {STATE_BY_CODE.get(strayed).name} are not shown.
        </Notice>
      )}
      {notices.map(({ kind, text }) => (
        <Notice
          key={kind}
          caution={kind !== 'quiet'}
          action={actions[kind]}
          style={FLOATING_SHADOW}
        >
          {text}
        </Notice>
      ))}
    </>
  );
}
