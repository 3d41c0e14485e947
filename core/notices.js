export const PRODUCT_NAME = 'Hail Report Map';

export const DISCLAIMER =
  'Storm reports are public records made by spotters, officials and the public, and they may ' +
  'contain errors in place, time or size. Hail often goes unreported, so no report does not mean ' +
  'no hail, and a report nearby does not show that hail fell on a property or damaged it. ' +
  `${PRODUCT_NAME} is not affiliated with or endorsed by NOAA or the National Weather Service, ` +
  'and it is no substitute for an inspection or for emergency alerts.';

export const COVERAGE_NOTE = 'We cover the lower 48 states and DC, not Hawaii or Alaska.';

export const SAMPLE_LABEL = 'Sample data';

/** An address in the generated street table, which the demo offers to try. */
export const SAMPLE_ADDRESS = '120 Sample St, Norman, OK';
