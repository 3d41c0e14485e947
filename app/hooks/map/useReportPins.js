import { useMemo, useState } from 'react';
import { clustersIn, indexReports, membersOf } from '../../../core/map/clusters.js';
import { dayPins } from '../../../core/map/dayPins.js';
import { ageScale } from '../../../core/map/reportPins.js';
import {
  MOST_FANNED,
  fanPoints,
  fanRadius,
  soleDayOf,
  tapOutcome,
  underFinger,
} from '../../../core/map/taps.js';
import { isWithin, pixelsBetween } from '../../../core/mercator.js';
import { useUnits } from '../../context/useSettings';

const FAN_ZOOM_SLACK = 0.4;

function withFan(clusters, { center, stack }, zoom) {
  const radius = fanRadius(stack.length);
  const fanned = fanPoints(center, stack.length, zoom).map((point, at) => {
    const report = stack[at];
    const key = `fanned ${report.id}`;
    return { ...point, key, report, count: 1, isFanned: true };
  });
  return [...clusters.filter((each) => pixelsBetween(each, center, zoom) > radius), ...fanned];
}

/**
 * The pins and clusters to draw in `view`, and what pressing them does. `scope` names what the
 * reports are of: a fan closes when it changes. Reports `around` a place are never clustered.
 */
export function useReportPins({
  reports,
  around,
  range,
  scope,
  view,
  flyTo,
  onReport,
  onStack,
  onDay,
  onGround,
}) {
  const units = useUnits();
  const [opened, setOpened] = useState(null);
  const { from, to } = range;
  const ageOf = useMemo(() => ageScale({ from, to }), [from, to]);
  // Up to 50,000 reports, which a pan must not index again.
  const index = useMemo(() => indexReports(reports), [reports]);
  const isStale =
    opened && (opened.scope !== scope || Math.abs(opened.zoom - view.zoom) > FAN_ZOOM_SLACK);
  if (isStale) setOpened(null);

  const clusters = around
    ? dayPins(reports, { place: around, zoom: view.zoom, units })
    : clustersIn(index, view);
  const drawn = opened ? withFan(clusters, opened, view.zoom) : clusters;

  function press(pin) {
    if (around || pin.isFanned) return onReport(pin.report);
    setOpened(null);
    const { report, stack, view: closer } = tapOutcome(index, pin, view.zoom);
    if (report) return onReport(report);
    if (closer) return flyTo(closer);
    if (stack.length > MOST_FANNED) return onStack(stack);
    const center = { lat: pin.lat, lon: pin.lon };
    setOpened({ center, stack, scope, zoom: view.zoom });
    // In the middle, no pin of the fan is off the screen or under a control.
    return flyTo({ ...center, zoom: view.zoom });
  }

  /** A long press on a pin picks its day. Where there is none to pick, it is a tap. */
  function hold(point) {
    const pin = underFinger(drawn, point, view.zoom);
    if (!pin) return onGround(point);
    const day = from !== to && soleDayOf(pin.count === 1 ? [pin.report] : membersOf(index, [pin]));
    return day ? onDay(day) : press(pin);
  }

  const inView = clusters.filter((cluster) => isWithin(cluster, view.bounds));
  return {
    drawn,
    fan: opened,
    countInView: inView.reduce((sum, { count }) => sum + count, 0),
    listInView: () => (around ? inView.map(({ report }) => report) : membersOf(index, inView)),
    ageOf,
    press,
    hold,
    closeFan: () => setOpened(null),
  };
}
