import { existsSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

/** A path in the folder of real agency files, which lies beside the checkout if anywhere. */
export const sharedData = (path = '') =>
  fileURLToPath(new URL(`../../shared/data/${path}`, import.meta.url));

/** For a test's `skip` option: false, or the reason. */
export const withoutSharedData = !existsSync(sharedData()) && 'needs ../shared/data';
