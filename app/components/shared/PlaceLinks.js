import { StyleSheet, View } from 'react-native';
import { usePlan } from '../../context/PlanContext';
import { useToast } from '../../context/ToastContext';
import { openDirections, openStreetView } from '../../services/map/mapsLinks';
import { EyeIcon, NavigationIcon } from '../../styles/icons';
import { Button } from './Button';

const LINKS = [
  {
    title: 'Street view',
    icon: EyeIcon,
    open: openStreetView,
    reason: 'Street view is part of Pro.',
  },
  {
    title: 'Directions',
    icon: NavigationIcon,
    open: openDirections,
    reason: 'Driving directions are part of Pro.',
  },
];

/** Street view and Directions for `point`, side by side where they fit. */
export function PlaceLinks({ point }) {
  const { isPro, requirePro } = usePlan();
  const showToast = useToast();
  const sayFailed = () => showToast({ message: "Couldn't open a maps app on this device." });
  return (
    <View style={styles.links}>
      {LINKS.map(({ title, icon, open, reason }) => (
        <Button
          key={title}
          title={title}
          // The badge takes the icon's room, so that both buttons fit a narrow phone.
          icon={isPro ? icon : undefined}
          look="secondary"
          small
          locked={!isPro}
          style={styles.link}
          onPress={() => requirePro(reason, () => open(point).catch(sayFailed))}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  link: { flexGrow: 1, minWidth: '45%', maxWidth: '100%', paddingHorizontal: 8 },
});
