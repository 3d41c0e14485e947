import { PIN_BOX_PX } from '../../../../core/map/reportPins.js';
import { MapMarker } from '../../canvas/overlays';
import { PinShape } from './PinShape';

/** A view, since both maps on iOS load an `image` through a bridge that React Native has dropped. */
export const PinMarker = ({ report, age, ...props }) => (
  <MapMarker key={`${age} ${report.sizeIn}`} width={PIN_BOX_PX} {...props}>
    <PinShape report={report} age={age} />
  </MapMarker>
);
