import * as v from 'valibot';
import { addressIdOf, placeKey } from '../../../core/place.js';
import { defineRecord } from '../records';

/** Who prepares the PDFs, which is the same at every address. */
export const preparerRecord = defineRecord({
  name: 'pdf-preparer',
  title: 'name for PDFs',
  schema: v.string(),
  initial: '',
});

// Held only while the app runs, so that no insured's name outlasts a cleared search on the disk.
const claims = new Map();

export const claimKey = (place) => addressIdOf(place) ?? placeKey(place);

/** The claim number and insured that were typed for this place. */
export const claimAt = (place) => claims.get(claimKey(place)) ?? { claimNumber: '', insured: '' };

export const keepClaim = (place, { claimNumber, insured }) =>
  claims.set(claimKey(place), { claimNumber, insured });

export const forgetClaims = () => claims.clear();
