import { placeKeyPoint } from '../../core/place.js';
import { request } from './client';

// The PDF waits for this, and can do without it.
const TIMEOUT_MS = 5000;

/** @returns {Promise<Swath>} radar's cells around a place, or why they are missing */
export const fetchSwath = (place, day) =>
  request('/radar/hail/cells', {
    params: { day, ...placeKeyPoint(place) },
    timeout: TIMEOUT_MS,
  }).catch(({ status }) => ({ missing: status === 404 ? 'grid' : 'signal' }));
