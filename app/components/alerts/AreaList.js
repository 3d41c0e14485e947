import { useNavigation } from '@react-navigation/native';
import { activeAreas, mayAddArea } from '../../../core/alerts/areas.js';
import { usePlan } from '../../context/PlanContext';
import { useAreaLimit } from '../../hooks/alerts/useAddArea';
import { useAreas } from '../../hooks/alerts/useAreas';
import { BellIcon, PlusIcon } from '../../styles/icons';
import { Button } from '../shared/Button';
import { EmptyState } from '../shared/EmptyState';
import { AreaCard } from './AreaCard';

export function AreaList() {
  const navigation = useNavigation();
  const areas = useAreas();
  const { isPro } = usePlan();
  const withinLimit = useAreaLimit();
  const active = activeAreas(areas, isPro);
  const add = {
    title: 'Add area',
    icon: PlusIcon,
    onPress: () => withinLimit(() => navigation.navigate('AddArea')),
  };

  if (areas.length === 0) {
    return (
      <EmptyState icon={BellIcon} title="No alert areas" action={{ ...add, look: 'primary' }}>
        An area is the region of one National Weather Service forecast office, often dozens of
        counties. Add one to get its warnings and outlooks.
      </EmptyState>
    );
  }
  return (
    <>
      {areas.map((area) => (
        <AreaCard key={area.id} area={area} isPaused={!active.includes(area)} />
      ))}
      <Button {...add} look="secondary" locked={!mayAddArea(areas, isPro)} />
    </>
  );
}
