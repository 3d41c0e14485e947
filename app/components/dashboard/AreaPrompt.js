import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { splitLabel } from '../../../core/search/searchText.js';
import { useAddArea } from '../../hooks/alerts/useAddArea';
import { useDeviceTown } from '../../hooks/dashboard/useWeatherSpot';
import { useAddresses } from '../../hooks/search/useAddresses';
import { NO_DATA_HERE, useDeviceLocation } from '../../hooks/shared/useDeviceLocation';
import { MapPinIcon } from '../../styles/icons';
import { OfficeLookup } from '../alerts/OfficeLookup';
import { Button } from '../shared/Button';
import { NoFigure } from './NoFigure';

/** Asks for a home area, and offers the place that was last searched. */
export function AreaPrompt({ onAdded }) {
  const navigation = useNavigation();
  const { locate, isLocating } = useDeviceLocation();
  const searched = useAddresses().recents[0]?.place;
  const adding = useAddArea(onAdded);
  const { isAbroad } = useDeviceTown();
  return (
    <>
      <NoFigure
        icon={MapPinIcon}
        title="Set your area"
        reason={
          isAbroad ? NO_DATA_HERE : 'The hail risk and the forecast need to know where you are.'
        }
      >
        {searched && (
          <Button
            small
            title={`Use ${splitLabel(searched).title}`}
            style={styles.offer}
            onPress={() => adding.addPlace(searched)}
          />
        )}
        <Button
          small
          look={searched ? 'secondary' : 'primary'}
          title="Set an area"
          onPress={() => navigation.navigate('AddArea')}
        />
        <Button
          small
          look="secondary"
          title="Use my location"
          busy={isLocating}
          onPress={() => locate()}
        />
      </NoFigure>
      {!adding.lookup.isIdle && <OfficeLookup adding={adding} />}
    </>
  );
}

const styles = StyleSheet.create({ offer: { width: '100%' } });
