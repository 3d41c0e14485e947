import { createContext, use } from 'react';

export const LiveRadarContext = createContext(null);

export const useLiveRadar = () => use(LiveRadarContext);
