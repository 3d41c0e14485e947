import { officeLabel } from '../../../core/alerts/offices.js';
import { useTheme } from '../../context/ThemeContext';
import { useAreas } from '../../hooks/alerts/useAreas';
import { CheckIcon, PlusIcon } from '../../styles/icons';
import { Group } from '../shared/Group';
import { Row } from '../shared/Row';

export function OfficeGroup({ offices, onPick, ...group }) {
  const { colors } = useTheme();
  const added = new Set(useAreas().map((area) => area.officeCode));
  if (offices.length === 0) return null;
  return (
    <Group {...group}>
      {offices.map((office) => {
        const isAdded = added.has(office.code);
        const Icon = isAdded ? CheckIcon : PlusIcon;
        return (
          <Row
            key={office.code}
            title={officeLabel(office)}
            detail={`${office.code} office${isAdded ? ', added' : ''}`}
            trailing={<Icon size={20} color={isAdded ? colors.muted : colors.accent} />}
            onPress={() => onPick(office.code)}
          />
        );
      })}
    </Group>
  );
}
