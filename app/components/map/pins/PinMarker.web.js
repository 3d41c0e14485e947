import { MapMarker } from '../../canvas/overlays';
import { PinShape } from './PinShape';

export const PinMarker = ({ report, age, ...props }) => (
  <MapMarker {...props}>
    <PinShape report={report} age={age} />
  </MapMarker>
);
