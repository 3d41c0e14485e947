import { useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { COVERAGE_BOX, COVERAGE_CENTRE } from '../../../core/geo.js';
import { useBrowsing, useIsDoing, usePlace, useSend } from '../../context/BrowsingContext';
import { useMapCamera } from '../../context/MapCameraContext';
import { useLayout } from '../../context/useLayout';
import { changeFilter } from '../../context/useMapFilter';
import { useLayers } from '../../hooks/layers/useLayers';
import { useDropPin } from '../../hooks/map/useDropPin';
import { useReportPins } from '../../hooks/map/useReportPins';
import { useShownReports } from '../../hooks/map/useShownReports';
import { tick } from '../../services/haptics';
import { MapCanvas } from '../canvas/MapCanvas';
import { Crosshair } from '../search/Crosshair';
import { MapChrome } from './controls/MapChrome';
import { MapControls } from './controls/MapControls';
import { MapRemarks } from './controls/MapRemarks';
import { useMapNotices } from './controls/useMapNotices';
import { MapContents } from './MapContents';
import { MapFoot } from './MapFoot';
import { MapSheets } from './MapSheets';

const WHOLE_COUNTRY = { ...COVERAGE_CENTRE, zoom: 3, bounds: COVERAGE_BOX };

export function ReportMap() {
  const { isWide, height } = useLayout();
  const { mapStyle } = useLayers();
  const send = useSend();
  const place = usePlace();
  const [isSearching, isMoving] = [useIsDoing('searching'), useIsDoing('moving')];
  const isOnStreet = useBrowsing((state) => state.streetsLeft !== null);
  const { canvasRef, flyTo } = useMapCamera();
  const [view, setView] = useState(WHOLE_COUNTRY);
  const [padding, setPadding] = useState({ top: 0, bottom: 0 });
  const [sheet, setSheet] = useState(null);
  const [hasOpenedReport, setOpenedReport] = useState(false);

  const shown = useShownReports();
  const { reports, range } = shown;
  const hasDays = range.from !== range.to;
  const pins = useReportPins({
    ...shown,
    view,
    flyTo,
    onDay: isolate,
    onGround: useDropPin(view.zoom),
    onStack: (stack) => setSheet({ list: { title: 'Reports at this spot', reports: stack } }),
    onReport(report) {
      setSheet({ report });
      setOpenedReport(true);
    },
  });

  const openFilter = () => setSheet({ isFilter: true });

  function isolate(singleDay) {
    tick();
    setSheet(null);
    changeFilter({ singleDay });
  }

  function pressMap(point) {
    pins.closeFan();
    Keyboard.dismiss();
    if (isSearching) send('cancelled');
    if (isMoving) flyTo({ ...point, zoom: view.zoom });
  }

  function tipNow() {
    if (sheet || place) return null;
    if (hasOpenedReport) return hasDays ? 'isolateDay' : null;
    return pins.drawn.some(({ count }) => count > 1) ? 'fanOut' : null;
  }

  const notices = useMapNotices(shown, { view, onFilter: openFilter });
  const legend = reports.length > 0 && {
    count: pins.countInView,
    range,
    onPress: () => setSheet({ list: { title: 'Reports in view', reports: pins.listInView() } }),
  };
  const remarks = { legend, notices, isLoading: shown.isLoading, tip: tipNow() };
  const isUnderFilter = sheet?.isFilter && !isWide;

  return (
    <View style={styles.map}>
      <MapCanvas
        ref={canvasRef}
        initialView={view}
        // Only a photograph shows where the roof is.
        mapStyle={isMoving ? 'hybrid' : mapStyle}
        showsStreets={isMoving || isOnStreet}
        padding={isUnderFilter ? { ...padding, bottom: height / 2 } : padding}
        onViewChange={setView}
        onPress={pressMap}
        onLongPress={isMoving ? undefined : pins.hold}
      >
        <MapContents pins={pins} states={shown.states} zoom={view.zoom} />
      </MapCanvas>
      {isMoving && <Crosshair padding={padding} />}
      <MapChrome
        controls={<MapControls onFilter={openFilter} />}
        remarks={(room) => <MapRemarks room={room} {...remarks} />}
        mustShow={notices.some(({ caution }) => caution)}
        foot={<MapFoot />}
        onPadding={setPadding}
      />
      <MapSheets
        sheet={sheet}
        onSheet={setSheet}
        range={range}
        ageOf={pins.ageOf}
        onIsolate={hasDays ? isolate : undefined}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1 },
});
