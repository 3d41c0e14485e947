import { laterPart } from '../../shared/laterPart';

export const AreaList = laterPart('AreaList', () => import('./AreaList'));
