import { StyleSheet } from 'react-native';
import { useBrowsing } from '../../../context/BrowsingContext';
import { useStreetPin } from '../../../hooks/map/useStreetPin';
import { ChevronLeftIcon } from '../../../styles/icons';
import { FLOATING_SHADOW } from '../../../styles/metrics';
import { Button } from '../../shared/Button';

export function BackToStreets() {
  const from = useBrowsing(({ activity, streetsLeft }) =>
    activity === 'resting' ? streetsLeft : null,
  );
  const { returnTo } = useStreetPin();
  return (
    from && (
      <Button
        title="Back to the streets"
        icon={ChevronLeftIcon}
        look="secondary"
        small
        onPress={() => returnTo(from)}
        style={styles.back}
      />
    )
  );
}

const styles = StyleSheet.create({ back: { ...FLOATING_SHADOW, alignSelf: 'flex-start' } });
