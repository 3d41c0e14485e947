// tz-lookup's map is coarse: it puts Yuma in California's zone, and Houlton in Canada's. Zones
// follow county lines nearly everywhere, so the county decides, and the map only within a county
// that two zones share.
import lookUpZone from '@photostructure/tz-lookup';
import { CENTRAL, EASTERN, MOUNTAIN, PACIFIC, STATE_BY_CODE } from '../../core/states.js';

/**
 * By state: its second zone, the counties wholly in that, and the counties partly in it. McKenzie
 * and Malheur count as whole, since nearly all their people live on one side.
 */
export const SECOND_ZONES = {
  AL: [EASTERN, '', 'Chambers,Lee,Russell'],
  AZ: [MOUNTAIN, '', 'Apache,Coconino,Navajo'],
  FL: [
    CENTRAL,
    'Bay,Calhoun,Escambia,Holmes,Jackson,Okaloosa,Santa Rosa,Walton,Washington',
    'Gulf',
  ],
  ID: [
    PACIFIC,
    'Benewah,Bonner,Boundary,Clearwater,Kootenai,Latah,Lewis,Nez Perce,Shoshone',
    'Idaho',
  ],
  IN: [
    CENTRAL,
    'Gibson,Jasper,LaPorte,Lake,Newton,Perry,Porter,Posey,Spencer,Starke,Vanderburgh,Warrick',
    '',
  ],
  KS: [MOUNTAIN, 'Greeley,Hamilton,Sherman,Wallace', ''],
  KY: [
    CENTRAL,
    'Adair,Allen,Ballard,Barren,Breckinridge,Butler,Caldwell,Calloway,Carlisle,Christian,Clinton,' +
      'Crittenden,Cumberland,Daviess,Edmonson,Fulton,Graves,Grayson,Green,Hancock,Hart,Henderson,' +
      'Hickman,Hopkins,Livingston,Logan,Lyon,Marshall,McCracken,McLean,Metcalfe,Monroe,' +
      'Muhlenberg,Ohio,Russell,Simpson,Todd,Trigg,Union,Warren,Webster',
    '',
  ],
  MI: [CENTRAL, 'Dickinson,Gogebic,Iron,Menominee', ''],
  ND: [MOUNTAIN, 'Adams,Billings,Bowman,Golden Valley,Grant,Hettinger,Slope,Stark', 'Dunn,Sioux'],
  NE: [
    MOUNTAIN,
    'Arthur,Banner,Box Butte,Chase,Cheyenne,Dawes,Deuel,Dundy,Garden,Grant,Hooker,Keith,Kimball,' +
      'Morrill,Perkins,Scotts Bluff,Sheridan,Sioux',
    'Cherry',
  ],
  NV: [MOUNTAIN, '', 'Elko'],
  OR: [MOUNTAIN, 'Malheur', ''],
  SD: [
    MOUNTAIN,
    'Bennett,Butte,Corson,Custer,Dewey,Fall River,Haakon,Harding,Jackson,Lawrence,Meade,' +
      'Oglala Lakota,Pennington,Perkins,Ziebach',
    'Stanley',
  ],
  TN: [
    EASTERN,
    'Anderson,Blount,Bradley,Campbell,Carter,Claiborne,Cocke,Grainger,Greene,Hamblen,Hamilton,' +
      'Hancock,Hawkins,Jefferson,Johnson,Knox,Loudon,McMinn,Meigs,Monroe,Morgan,Polk,Rhea,Roane,' +
      'Scott,Sevier,Sullivan,Unicoi,Union,Washington',
    '',
  ],
  TX: [MOUNTAIN, 'El Paso,Hudspeth', ''],
};

/** Zones with names of their own, whose clocks have kept to another's since before 2015. */
const NAMESAKES = [
  [/\/(Menominee|Knox|Tell_City|North_Dakota)/, CENTRAL],
  [/\/(Detroit|Indiana|Kentucky)/, EASTERN],
  [/\/Boise/, MOUNTAIN],
];

const CANADA = 'Vancouver|Creston|Edmonton|Swift_Current|Regina|Winnipeg|Atikokan|Toronto|Moncton';
const MEXICO = 'Tijuana|Hermosillo|Ciudad_Juarez|Chihuahua|Ojinaga|Matamoros|Monterrey';
const ACROSS_THE_BORDER = new RegExp(`/(${CANADA}|${MEXICO})$`);

/** Whether the map of zones puts a point in Canada or Mexico, as it does some of our own towns. */
export const hasForeignZone = ({ lat, lon }) => ACROSS_THE_BORDER.test(lookUpZone(lat, lon));

function zonesIn({ state, county }) {
  const main = STATE_BY_CODE.get(state).zone;
  const [second, wholly, partly] = SECOND_ZONES[state] ?? [];
  if (wholly?.split(',').includes(county)) return [second];
  return partly?.split(',').includes(county) ? [main, second] : [main];
}

/** The IANA zone at a point, given the point's locality. */
export function zoneAt({ lat, lon }, locality) {
  const zones = zonesIn(locality);
  const mapped = lookUpZone(lat, lon);
  const clock = NAMESAKES.find(([name]) => name.test(mapped))?.[1] ?? mapped;
  return zones.includes(clock) ? mapped : zones[0];
}
