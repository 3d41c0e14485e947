import { StyleSheet, View } from 'react-native';
import { shortDate } from '../../../../core/dates.js';
import { joined } from '../../../../core/history/dayWords.js';
import { OUTER_RING_MI } from '../../../../core/history/rows.js';
import { narrowingLabel, periodLabel, statesLabel } from '../../../../core/map/filter.js';
import { dayShown } from '../../../../core/search/browsing.js';
import { useBrowsing, useIsDoing, useSend } from '../../../context/BrowsingContext';
import { useMapCamera } from '../../../context/MapCameraContext';
import { useTheme } from '../../../context/ThemeContext';
import { useLayout } from '../../../context/useLayout';
import { changeFilter, useIncludeState, useShownFilter } from '../../../context/useMapFilter';
import { useUnits } from '../../../context/useSettings';
import { useDeviceLocation } from '../../../hooks/shared/useDeviceLocation';
import { LocateFixedIcon, SlidersHorizontalIcon, XIcon } from '../../../styles/icons';
import { textWidth } from '../../../styles/type';
import { LayersButton } from '../../layers/LayersButton';
import { IconButton } from '../../shared/IconButton';
import { Pill, PillWords } from './Pill';

const LOCATED_ZOOM = 10;
const DAY_REACH = { point: `Within ${OUTER_RING_MI} miles`, area: 'In this area' };

/** The top row: what the map shows, then Layers and Locate. */
export function MapControls({ onFilter }) {
  const filter = useShownFilter();
  const isOneDay = useIsDoing('day') || Boolean(filter?.singleDay);
  return (
    <View style={styles.row}>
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

function FilterPill({ filter, onPress }) {
  const { colors } = useTheme();
  const title = statesLabel(filter.states);
  const detail = joined(periodLabel(filter.period), narrowingLabel(filter, useUnits()));
  return (
    <View style={styles.filterRoom}>
      <Pill aria-label={`Filter: ${title}, ${detail}`} onPress={onPress} style={styles.filter}>
        <SlidersHorizontalIcon size={20} color={colors.accent} style={styles.icon} />
        <PillWords title={title} detail={detail} />
      </Pill>
    </View>
  );
}

/** Beside the map, the history stays when its day goes. */
function useCloseHistoryDay() {
  const send = useSend();
  const { isWide } = useLayout();
  return () => send(isWide ? 'historyResumed' : 'visitEnded');
}

function DayChip() {
  const filter = useShownFilter();
  const units = useUnits();
  const send = useSend();
  const closeHistoryDay = useCloseHistoryDay();
  const historyDay = useBrowsing(({ activity, visit }) => activity === 'day' && visit.stormDay);
  const shown = useBrowsing(dayShown);
  const isStorm = useBrowsing((state) => state.stormView !== null);
  const closeDay = () => (isStorm ? send('stormClosed') : changeFilter({ singleDay: null }));
  const day = historyDay || filter.singleDay;
  const detail = historyDay
    ? DAY_REACH[shown]
    : joined(statesLabel(filter.states), narrowingLabel(filter, units));
  return (
    <Pill style={styles.day}>
      <PillWords title={shortDate(day)} detail={detail} />
      <IconButton
        icon={XIcon}
        label="Show all days"
        style={styles.close}
        onPress={historyDay ? closeHistoryDay : closeDay}
      />
    </Pill>
  );
}

function LocateButton() {
  const { flyTo } = useMapCamera();
  const includeState = useIncludeState();
  const closeHistoryDay = useCloseHistoryDay();
  const { locate, isLocating } = useDeviceLocation();

  async function goToDevice() {
    const position = await locate();
    if (!position) return;
    closeHistoryDay();
    includeState(position);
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
  // With large text the buttons take a line of their own, so that no word is cut.
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    gap: 6,
    pointerEvents: 'box-none',
  },
  buttons: { flexDirection: 'row', gap: 6, marginLeft: 'auto' },
  filterRoom: {
    flexDirection: 'row',
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: textWidth(170),
    pointerEvents: 'box-none',
  },
  filter: { paddingRight: 18 },
  icon: { flexShrink: 0 },
  day: { gap: 0, maxWidth: '100%', paddingRight: 0 },
  close: { marginLeft: -6 },
});
