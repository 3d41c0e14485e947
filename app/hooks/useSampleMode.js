import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { healthQuery } from '../api/health';
import { changeSettings, useSettings } from './useSettings';

/** Whether the server, when last heard from, served generated data. */
export function useSampleMode() {
  const remembered = useSettings().serverIsSample;
  const isSample = useQuery(healthQuery).data?.coverage.sample ?? remembered;
  useEffect(() => {
    if (isSample !== remembered) changeSettings({ serverIsSample: isSample });
  }, [isSample, remembered]);
  return isSample;
}
