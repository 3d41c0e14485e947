import { pinRadius } from '../../../../core/map/reportPins.js';
import { PIN_PICTURES } from '../../../assets/pins/pictures';
import { MapMarker } from '../../canvas/overlays';

/** Android's map draws a picture far more cheaply than a view. */
export const PinMarker = ({ report, age, ...props }) => (
  <MapMarker image={PIN_PICTURES[`${report.type}_${pinRadius(report)}_${age}`]} {...props} />
);
