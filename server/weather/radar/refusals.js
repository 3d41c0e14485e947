import { notFound, unavailable } from '../../errors.js';

export const BUSY = 'Radar is busy. Try again in a moment.';

export const radarFailed = (cause) => unavailable("Radar isn't available right now.", { cause });

export const noFrame = () => notFound('There is no radar picture for that time.');
