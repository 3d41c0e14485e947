import { useNavigation } from '@react-navigation/native';
import { usePlan } from '../../context/PlanContext';
import { TriangleRightIcon } from '../../styles/icons';
import { Group } from '../shared/Group';
import { Row } from '../shared/Row';

export function RoofPitchButton() {
  const navigation = useNavigation();
  const { isPro, requirePro } = usePlan();
  const open = () =>
    requirePro('Measuring roof pitch needs Pro.', () => navigation.navigate('RoofPitch'));
  return (
    <Group>
      <Row
        icon={TriangleRightIcon}
        title="Roof Pitch"
        detail="Lay the phone on a roof or rafter"
        locked={!isPro}
        onPress={open}
      />
    </Group>
  );
}
