import { useState } from 'react';
import { changeLayers, useLayers } from '../../hooks/layers/useLayers';
import { useSwathDay } from '../../hooks/layers/useSwathDay';
import { CloudHailIcon, LayersIcon, RadarIcon } from '../../styles/icons';
import { Group } from '../shared/Group';
import { IconButton } from '../shared/IconButton';
import { SwitchRow } from '../shared/Row';
import { Sheet } from '../shared/Sheet';
import { MapStyleChoice } from './MapStyleChoice';
import { OutlookChoice } from './OutlookChoice';

export function LayersButton() {
  const [isOpen, setOpen] = useState(false);
  const { radar, outlook } = useLayers();
  const swath = useSwathDay();
  return (
    <>
      <IconButton
        floating
        icon={LayersIcon}
        label="Layers"
        tone={radar || outlook || swath.stormDay ? 'accent' : 'text'}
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
            {swath.canChoose && (
              <SwitchRow
                icon={CloudHailIcon}
                title="Hail swath"
                detail="Radar's estimate for this day"
                value={swath.stormDay !== null}
                onChange={(isOn) => changeLayers({ swath: isOn })}
              />
            )}
          </Group>
        </Sheet>
      )}
    </>
  );
}
