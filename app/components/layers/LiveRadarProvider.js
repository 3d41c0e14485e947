import { LiveRadarContext } from '../../context/LiveRadarContext';
import { useLayers } from '../../hooks/layers/useLayers';
import { useRadarLoop } from '../../hooks/layers/useRadarLoop';

/** Holds the live loop, which the map draws and the scrubber steers. */
export function LiveRadarProvider({ children }) {
  const loop = useRadarLoop({ enabled: useLayers().radar });
  return <LiveRadarContext value={loop}>{children}</LiveRadarContext>;
}
