import { isWithin } from '../../../../core/mercator.js';
import { STATE_BY_CODE } from '../../../../core/states.js';
import { useTheme } from '../../../context/ThemeContext';
import { useIncludeState } from '../../../context/useMapFilter';
import { boundsOfStates, stateAt } from '../../../services/stateShapes';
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
  const includeState = useIncludeState();
  // Together they make one card.
  const square = { borderRadius: 0 };
  const plain = { ...square, backgroundColor: useTheme().colors.raised };
  const strayed = states && strayedInto(view, states);
  const actions = {
    fault: query && retryAction(query),
    tooMany: { title: 'Filter', onPress: onFilter },
  };

  if (!strayed && notices.length === 0) {
    return tip && <Tip key={tip} name={tip} style={plain} />;
  }
  return (
    <>
      {strayed && (
        <Notice
          action={{ title: 'Show', onPress: () => includeState({ state: strayed }) }}
          style={plain}
        >
          Reports in {STATE_BY_CODE.get(strayed).name} are not shown.
        </Notice>
      )}
      {notices.map(({ kind, text }) => (
        <Notice
          key={kind}
          caution={kind !== 'quiet'}
          action={actions[kind]}
          style={kind === 'quiet' ? plain : square}
        >
          {text}
        </Notice>
      ))}
    </>
  );
}
