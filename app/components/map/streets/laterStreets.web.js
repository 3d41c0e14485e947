import { laterPart } from '../../shared/laterPart';

export const StreetsCard = laterPart('StreetsCard', () => import('./StreetsCard'));
