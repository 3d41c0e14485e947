export const EASTERN = 'America/New_York';
export const CENTRAL = 'America/Chicago';
export const MOUNTAIN = 'America/Denver';
export const ARIZONA = 'America/Phoenix';
export const PACIFIC = 'America/Los_Angeles';

/**
 * The lower 48 and DC, by name. `zone` is the one in which most of the state's people live.
 * @type {{ code: string, fips: string, name: string, zone: string }[]}
 */
export const STATES = [
  ['AL', '01', 'Alabama', CENTRAL],
  ['AZ', '04', 'Arizona', ARIZONA],
  ['AR', '05', 'Arkansas', CENTRAL],
  ['CA', '06', 'California', PACIFIC],
  ['CO', '08', 'Colorado', MOUNTAIN],
  ['CT', '09', 'Connecticut', EASTERN],
  ['DE', '10', 'Delaware', EASTERN],
  ['DC', '11', 'District of Columbia', EASTERN],
  ['FL', '12', 'Florida', EASTERN],
  ['GA', '13', 'Georgia', EASTERN],
  ['ID', '16', 'Idaho', MOUNTAIN],
  ['IL', '17', 'Illinois', CENTRAL],
  ['IN', '18', 'Indiana', EASTERN],
  ['IA', '19', 'Iowa', CENTRAL],
  ['KS', '20', 'Kansas', CENTRAL],
  ['KY', '21', 'Kentucky', EASTERN],
  ['LA', '22', 'Louisiana', CENTRAL],
  ['ME', '23', 'Maine', EASTERN],
  ['MD', '24', 'Maryland', EASTERN],
  ['MA', '25', 'Massachusetts', EASTERN],
  ['MI', '26', 'Michigan', EASTERN],
  ['MN', '27', 'Minnesota', CENTRAL],
  ['MS', '28', 'Mississippi', CENTRAL],
  ['MO', '29', 'Missouri', CENTRAL],
  ['MT', '30', 'Montana', MOUNTAIN],
  ['NE', '31', 'Nebraska', CENTRAL],
  ['NV', '32', 'Nevada', PACIFIC],
  ['NH', '33', 'New Hampshire', EASTERN],
  ['NJ', '34', 'New Jersey', EASTERN],
  ['NM', '35', 'New Mexico', MOUNTAIN],
  ['NY', '36', 'New York', EASTERN],
  ['NC', '37', 'North Carolina', EASTERN],
  ['ND', '38', 'North Dakota', CENTRAL],
  ['OH', '39', 'Ohio', EASTERN],
  ['OK', '40', 'Oklahoma', CENTRAL],
  ['OR', '41', 'Oregon', PACIFIC],
  ['PA', '42', 'Pennsylvania', EASTERN],
  ['RI', '44', 'Rhode Island', EASTERN],
  ['SC', '45', 'South Carolina', EASTERN],
  ['SD', '46', 'South Dakota', CENTRAL],
  ['TN', '47', 'Tennessee', CENTRAL],
  ['TX', '48', 'Texas', CENTRAL],
  ['UT', '49', 'Utah', MOUNTAIN],
  ['VT', '50', 'Vermont', EASTERN],
  ['VA', '51', 'Virginia', EASTERN],
  ['WA', '53', 'Washington', PACIFIC],
  ['WV', '54', 'West Virginia', EASTERN],
  ['WI', '55', 'Wisconsin', CENTRAL],
  ['WY', '56', 'Wyoming', MOUNTAIN],
].map(([code, fips, name, zone]) => ({ code, fips, name, zone }));

export const STATE_BY_CODE = new Map(STATES.map((state) => [state.code, state]));

const CODE_BY_FIPS = new Map(STATES.map(({ fips, code }) => [fips, code]));

/** The state's code; undefined outside the lower 48 and DC. */
export const stateOfCounty = (fips) => CODE_BY_FIPS.get(fips.slice(0, 2));
