import { slicesOf } from '../slices.js';

export const mapInSlices = slicesOf('lists');
