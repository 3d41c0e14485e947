import { useState } from 'react';
import { useTheme } from '../../context/ThemeContext';
import { changeSettings, useSettings } from '../../context/useSettings';
import { CheckIcon } from '../../styles/icons';
import { Group } from '../shared/Group';
import { Row } from '../shared/Row';
import { Sheet } from '../shared/Sheet';

/** A row that shows a setting, and opens a sheet to change it. `choices` maps values to words. */
export function SettingChoice({ icon, title, setting, choices }) {
  const { colors } = useTheme();
  const current = useSettings()[setting];
  const [isOpen, setOpen] = useState(false);

  function choose(value) {
    changeSettings({ [setting]: value });
    setOpen(false);
  }

  return (
    <>
      <Row icon={icon} title={title} detail={choices[current]} onPress={() => setOpen(true)} />
      {isOpen && (
        <Sheet title={title} onClose={() => setOpen(false)}>
          <Group>
            {Object.entries(choices).map(([value, words]) => (
              <Row
                key={value}
                role="radio"
                aria-checked={value === current}
                title={words}
                haptic
                trailing={value === current ? <CheckIcon size={20} color={colors.accent} /> : null}
                onPress={() => choose(value)}
              />
            ))}
          </Group>
        </Sheet>
      )}
    </>
  );
}
