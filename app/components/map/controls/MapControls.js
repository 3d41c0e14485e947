import { StyleSheet, View } from 'react-native';
import { formatDate } from '../../../../core/dates.js';
import { OUTER_RING_MI } from '../../../../core/history/rows.js';
import { narrowingLabel, periodLabel, statesLabel } from '../../../../core/map/filter.js';
import { useMapView } from '../../../context/MapViewContext';
import { useTheme } from '../../../context/ThemeContext';
import { changeFilter, useMapFilter } from '../../../context/useMapFilter';
import { useUnits } from '../../../context/useSettings';
import { useDeviceLocation } from '../../../hooks/shared/useDeviceLocation';
import { LocateFixedIcon, SlidersHorizontalIcon, XIcon } from '../../../styles/icons';
import { LayersButton } from '../../layers/LayersButton';
import { IconButton } from '../../shared/IconButton';
import { Pill, PillWords } from './Pill';

const LOCATED_ZOOM = 10;

/** The top row: what the map shows, then Layers and Locate. */
export function MapControls({ onFilter }) {
  const filter = useMapFilter();
  const { historyDay } = useMapView();
  const isOneDay = Boolean(historyDay ?? filter?.singleDay);
  return (
    <View style={[styles.row, isOneDay && styles.wrapping]}>
      {isOneDay ? <DayChip /> : filter && <FilterPill filter={filter} onPress={onFilter} />}
      <View style={styles.buttons}>
        {isOneDay && (
          <IconButton floating icon={SlidersHorizontalIcon} label="Filter" onPress={onFilter} />
        )}
        <LayersButton />
        <LocateButton />
      </View>
    </View>
  );
}

const joined = (...parts) => parts.filter(Boolean).join(' · ');

function FilterPill({ filter, onPress }) {
  const { colors } = useTheme();
  const title = statesLabel(filter.states);
  const detail = joined(periodLabel(filter.period), narrowingLabel(filter, useUnits()));
  return (
    <Pill aria-label={`Filter: ${title}, ${detail}`} onPress={onPress} style={styles.filter}>
      <SlidersHorizontalIcon size={20} color={colors.accent} style={styles.icon} />
      <PillWords title={title} detail={detail} />
    </Pill>
  );
}

function DayChip() {
  const filter = useMapFilter();
  const units = useUnits();
  const { historyDay, closeHistoryDay } = useMapView();
  const day = historyDay?.row.stormDay ?? filter.singleDay;
  const detail = historyDay
    ? `Within ${OUTER_RING_MI} miles`
    : joined(statesLabel(filter.states), narrowingLabel(filter, units));
  return (
    <Pill style={styles.day}>
      <PillWords title={formatDate(day, { short: true })} detail={detail} />
      <IconButton
        icon={XIcon}
        label="Show all days"
        style={styles.close}
        onPress={historyDay ? closeHistoryDay : () => changeFilter({ singleDay: null })}
      />
    </Pill>
  );
}

function LocateButton() {
  const { flyTo, reach, closeHistoryDay } = useMapView();
  const { locate, isLocating } = useDeviceLocation();

  async function goToDevice() {
    const position = await locate();
    if (!position) return;
    closeHistoryDay();
    reach(position);
    flyTo({ lat: position.lat, lon: position.lon, zoom: LOCATED_ZOOM });
  }

  return (
    <IconButton
      floating
      icon={LocateFixedIcon}
      label="Locate"
      disabled={isLocating}
      aria-busy={isLocating}
      onPress={goToDevice}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: 6, pointerEvents: 'box-none' },
  // With large text the buttons take a line of their own, so that the date is never cut.
  wrapping: { flexWrap: 'wrap' },
  buttons: { flexDirection: 'row', gap: 6, marginLeft: 'auto' },
  filter: { paddingRight: 18 },
  icon: { flexShrink: 0 },
  day: { gap: 0, maxWidth: '100%', paddingRight: 0 },
  close: { marginLeft: -6 },
});
