import { formatDate } from '../../dates.js';
import { FIRST_RADAR_DAY, RADAR_DAY_IN } from '../../radarHail.js';
import { RADAR_MEANING } from '../radarWords.js';

/** The method as the PDF states it: a name and a paragraph each. */
export const METHOD = [
  [
    'What leads',
    "A day's leading report is the largest within 1 mile or, with none there, the nearest that has a " +
      'size. Days with an inch or more reported within 1 mile or estimated at the pin rank first, then ' +
      'those with it reported within 3 miles or estimated within 1, each by size. With no date asked ' +
      'about, the newest such day leads.',
  ],
  [
    'Rings',
    'Each row gives the largest hail diameter reported within 1, 3 and 5 miles of the pin, in inches. ' +
      'A ring includes its edge and the rings inside it. Only hail reports count toward them.',
  ],
  [
    'Storm day',
    'A storm day runs from 12:00 UTC to 11:59 UTC the next day and is named for the date on which ' +
      'it starts, so a night storm stays in one row. A report from after midnight shows its local date.',
  ],
  [
    'Distance',
    "Great-circle distance from the coordinates on page 1 to the report's starting point. Most " +
      'reports are located to 0.01 degree, about 0.7 mile, so one near the edge of a ring could ' +
      'belong on either side of it. Sizes are often estimated by comparison with everyday objects.',
  ],
  [
    'Dates and times',
    'A date asked about runs from midnight to midnight by the clock at the pin, and times are by that ' +
      "clock. Where the state's main time zone differs, its time follows. Radar gives no time of day: " +
      "its estimate goes with that storm day's hail reports, or else with the date on which it starts.",
  ],
  [
    'Radar',
    "The estimate is NOAA's MRMS MESH (Multi-Radar Multi-Sensor maximum estimated size of hail): " +
      `the largest of each storm day, on a grid of about 0.6 by 0.7 mile, since ${formatDate(FIRST_RADAR_DAY)}. ` +
      `${RADAR_MEANING} From ${RADAR_DAY_IN} inch within a mile it has a row of its own.`,
  ],
  [
    'Wind and tornadoes',
    "A gust is marked as measured or estimated where the record says which. A tornado's distance is " +
      'to the straight track from its start to its end, and the true path has a width and may bend.',
  ],
  [
    'Sources',
    "NCEI is the Storm Events Database of NOAA's National Centers for Environmental Information, " +
      'the final record, which runs some months behind. Its record number is the event ID at ' +
      'ncei.noaa.gov/stormevents. LSR is a Local Storm Report of the National Weather Service, ' +
      'from the Iowa Environmental Mesonet archive. Those are preliminary, have no record number, ' +
      'and can change when the final record replaces them. A storm day has one source, never both.',
  ],
];
