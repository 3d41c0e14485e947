// The Iowa Environmental Mesonet's national "n0q" picture: a plain latitude-longitude grid of
// palette indices, where dBZ = index / 2 - 32.5.
import { MINUTE_MS } from '../../../core/dates.js';

export const MOSAIC = { width: 12_200, height: 5400, west: -126, north: 50, step: 0.005 };

/** Under 5 dBZ is mostly insects and ground clutter, and is not drawn. */
export const WEAKEST_INDEX = 75;

export const FRAME_MS = 5 * MINUTE_MS;

export const frameTimeOf = (time) => Math.floor(time / FRAME_MS) * FRAME_MS;

/** "202405211930" */
export const utcStamp = (time) => new Date(time).toISOString().slice(0, 16).replace(/\D/g, '');

// We keep a frame as square blocks at several scales. Level n has every 2^n-th row and column, so
// a tile of the whole country reads no more blocks than a tile of one county.
export const TOP_LEVEL = 7;

export const blockKey = (level, across, down) => `${level}/${across}/${down}`;
