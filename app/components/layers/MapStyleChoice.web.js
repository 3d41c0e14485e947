import { changeLayers, useLayers } from '../../hooks/layers/useLayers';
import { MAP_STYLE_TITLES } from '../../services/map/layers';
import { Chip, Chips } from '../shared/Chip';
import { Notice } from '../shared/Notice';

/** In a browser the segmented control speaks no selected state, and logs a warning. */
export function MapStyleChoice() {
  const { mapStyle } = useLayers();
  return (
    <>
      <Chips label="Map style">
        {Object.entries(MAP_STYLE_TITLES).map(([style, title]) => (
          <Chip
            key={style}
            title={title}
            selected={style === mapStyle}
            onPress={() => changeLayers({ mapStyle: style })}
          />
        ))}
      </Chips>
      {mapStyle !== 'standard' && (
        <Notice>
          Satellite and hybrid need the phone app. The browser shows the standard map.
        </Notice>
      )}
    </>
  );
}
