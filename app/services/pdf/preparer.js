import * as v from 'valibot';
import { defineRecord } from '../records';

/** Who prepares the PDFs, which is the same at every address. */
export const preparerRecord = defineRecord({
  name: 'pdf-preparer',
  title: 'name for PDFs',
  schema: v.string(),
  initial: '',
});
