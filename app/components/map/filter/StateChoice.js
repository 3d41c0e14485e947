import { StyleSheet, View } from 'react-native';
import { statesLabel, toggled } from '../../../../core/map/filter.js';
import { STATES } from '../../../../core/states.js';
import { useMapCamera } from '../../../context/MapCameraContext';
import { usePlan } from '../../../context/PlanContext';
import { changeFilter } from '../../../context/useMapFilter';
import { boundsOfStates } from '../../../services/map/stateShapes';
import { ChevronDownIcon, PlusIcon } from '../../../styles/icons';
import { Button } from '../../shared/Button';
import { Chip, Chips } from '../../shared/Chip';
import { Choice } from './Choice';

const ALL = STATES.map(({ code }) => code);

/** `picking` is null, "one" to change to a single state, or "several". */
export function StateChoice({ states, isLive, picking, onPicking }) {
  const { isPro, requirePro } = usePlan();
  const { flyTo } = useMapCamera();
  const isSeveral = picking === 'several' && isPro;
  const hasAll = states.length === ALL.length;
  const moreTitle = states.length > 1 ? 'Add or remove' : 'Add a state';
  const toggle = (mode) => onPicking(picking === mode ? null : mode);

  function choose(chosen) {
    changeFilter({ states: chosen });
    if (isLive) flyTo({ bounds: boundsOfStates(chosen) });
    if (!isSeveral) onPicking(null);
  }

  return (
    <Choice title="State">
      <View style={styles.buttons}>
        <Button
          title={statesLabel(states)}
          aria-label={`${statesLabel(states)}, change state`}
          aria-expanded={picking === 'one'}
          icon={ChevronDownIcon}
          look="secondary"
          small
          onPress={() => toggle('one')}
        />
        <Button
          title={isSeveral ? 'Done' : moreTitle}
          icon={isPro && !isSeveral ? PlusIcon : undefined}
          look="secondary"
          small
          locked={!isPro}
          onPress={() => requirePro('Several states at once need Pro.', () => toggle('several'))}
        />
      </View>
      {picking && (
        <Chips label="States" role={isSeveral ? 'group' : 'radiogroup'}>
          {isSeveral && (
            <Chip
              role="checkbox"
              title="All states"
              selected={hasAll}
              onPress={() => choose(hasAll ? [states[0]] : [...new Set([...states, ...ALL])])}
            />
          )}
          {STATES.map(({ code, name }) => (
            <Chip
              key={code}
              role={isSeveral ? 'checkbox' : 'radio'}
              title={name}
              selected={states.includes(code) && (isSeveral || states.length === 1)}
              onPress={() => choose(isSeveral ? toggled(states, code) : [code])}
            />
          ))}
        </Chips>
      )}
    </Choice>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
});
