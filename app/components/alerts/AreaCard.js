import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AREA_TOGGLES, isSilent } from '../../../core/alerts/areas.js';
import { OFFICE_BY_CODE } from '../../../core/alerts/offices.js';
import { usePlan } from '../../context/PlanContext';
import { useTurnAlertOn } from '../../hooks/alerts/useTurnAlertOn';
import { changeArea } from '../../services/alerts/areas';
import { PencilIcon, TrashIcon } from '../../styles/icons';
import { Group } from '../shared/Group';
import { IconButton } from '../shared/IconButton';
import { SwitchRow } from '../shared/Row';
import { Heading, Text } from '../shared/Text';
import { DeleteAreaDialog, RenameAreaDialog } from './AreaDialogs';
import { KINDS } from './kinds';

function AreaSwitch({ area, toggle: { field, kind, pro } }) {
  const { isPro, requirePro } = usePlan();
  const turnAlertOn = useTurnAlertOn();
  const { title } = KINDS[kind];
  const locked = pro && !isPro;
  const turnOn = () => turnAlertOn(area, field);

  function change(isOn) {
    if (!isOn) changeArea(area.id, { [field]: false });
    else if (pro) requirePro(`${title} alerts need Pro.`, turnOn);
    else turnOn();
  }

  return (
    <SwitchRow
      {...KINDS[kind]}
      {...(locked && area[field] && { detail: 'Paused without Pro' })}
      aria-label={`${title} for ${area.name}${locked ? ', needs Pro' : ''}`}
      locked={locked}
      value={area[field]}
      onChange={change}
    />
  );
}

function troubleWith(area, isPaused) {
  if (isPaused) return 'Paused: without Pro, only your oldest area sends alerts.';
  return isSilent(area) ? 'No alerts are on yet. Choose some below.' : null;
}

export function AreaCard({ area, isPaused }) {
  const [dialog, setDialog] = useState(null);
  const close = () => setDialog(null);
  const trouble = troubleWith(area, isPaused);
  return (
    <View style={styles.card}>
      <View style={styles.head}>
        <View style={styles.words}>
          <Heading>{area.name}</Heading>
          <Text kind="caption" tone="muted">
            {OFFICE_BY_CODE.get(area.officeCode).name} forecast office ({area.officeCode})
          </Text>
        </View>
        <IconButton
          icon={PencilIcon}
          label={`Rename ${area.name}`}
          tone="muted"
          onPress={() => setDialog('rename')}
        />
        <IconButton
          icon={TrashIcon}
          label={`Delete ${area.name}`}
          tone="muted"
          onPress={() => setDialog('delete')}
        />
      </View>
      {trouble && (
        <Text kind="label" tone="caution">
          {trouble}
        </Text>
      )}
      <Group>
        {AREA_TOGGLES.map((toggle) => (
          <AreaSwitch key={toggle.field} area={area} toggle={toggle} />
        ))}
      </Group>
      {dialog === 'rename' && <RenameAreaDialog area={area} onClose={close} />}
      {dialog === 'delete' && <DeleteAreaDialog area={area} onClose={close} />}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10 },
  head: { flexDirection: 'row', alignItems: 'center' },
  words: { flex: 1 },
});
