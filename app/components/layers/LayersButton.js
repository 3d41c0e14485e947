import { useState } from 'react';
import { changeLayers, useLayers } from '../../hooks/layers/useLayers';
import { LayersIcon, RadarIcon } from '../../styles/icons';
import { Group } from '../shared/Group';
import { IconButton } from '../shared/IconButton';
import { SwitchRow } from '../shared/Row';
import { Sheet } from '../shared/Sheet';
import { MapStyleChoice } from './MapStyleChoice';
import { OutlookChoice } from './OutlookChoice';

export function LayersButton() {
  const [isOpen, setOpen] = useState(false);
  const { radar, outlook } = useLayers();
  return (
    <>
      <IconButton
        floating
        icon={LayersIcon}
        label="Layers"
        tone={radar || outlook ? 'accent' : 'text'}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <Sheet title="Layers" onClose={() => setOpen(false)}>
          <MapStyleChoice />
          <OutlookChoice />
          <Group>
            <SwitchRow
              icon={RadarIcon}
              title="Live radar"
              detail="The last two hours"
              value={radar}
              onChange={(isOn) => changeLayers({ radar: isOn })}
            />
          </Group>
        </Sheet>
      )}
    </>
  );
}
