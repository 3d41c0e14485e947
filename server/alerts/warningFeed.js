import { OFFICE_BY_CODE } from '../../core/alerts/offices.js';

const EVENT_BY_PHENOMENON = {
  TO: 'Tornado Warning',
  SV: 'Severe Thunderstorm Warning',
  FF: 'Flash Flood Warning',
};
const EVENTS = Object.values(EVENT_BY_PHENOMENON);

// The API refuses any parameter that it does not know, and has no filter by office.
export const WARNINGS_URL = `https://api.weather.gov/alerts/active?status=actual&event=${EVENTS.map(encodeURIComponent).join(',')}`;

// /class.action.office.phenomenon.significance.number.start-end/
const VTEC = /^\/(\w)\.(\w{3})\.\w(\w{3})\.(\w\w)\.(\w)\.(\d{4})\./;
const ENDING_ACTIONS = ['CAN', 'EXP', 'UPG'];

/** `messageType` cannot tell these apart: an expiry or a cancellation may be sent as an "Alert". */
function identify({ id, event, messageType, references, parameters }) {
  const codes = (parameters?.VTEC ?? []).map((code) => VTEC.exec(code)).filter(Boolean);
  if (codes.length === 0) {
    if (!EVENTS.includes(event) || messageType === 'Cancel') return [];
    const office = parameters?.AWIPSidentifier?.[0]?.slice(-3);
    const [first] = [...(references ?? [])].sort((a, b) => Date.parse(a.sent) - Date.parse(b.sent));
    return [{ series: first?.identifier ?? id, office, event, isNew: !first }];
  }
  return codes.flatMap(([, productClass, action, office, phenomenon, significance, number]) => {
    const named = EVENT_BY_PHENOMENON[phenomenon];
    const wanted = productClass === 'O' && significance === 'W' && named;
    if (!wanted || ENDING_ACTIONS.includes(action)) return [];
    const series = `${office}.${phenomenon}.W.${number}`;
    return [{ series, office, event: named, isNew: action === 'NEW' }];
  });
}

/** The tag is text, such as "1.75" or "0.00". "Up to .75" is a bound and no size. */
const hailSizeOf = (parameters) => Number(parameters?.maxHailSize?.[0]) || null;

const DAMAGE_LEVELS = ['CONSIDERABLE', 'DESTRUCTIVE', 'CATASTROPHIC'];
const TORNADO_LEVELS = ['POSSIBLE', 'RADAR INDICATED', 'OBSERVED'];

/** Each is 0 without its tag, and higher is worse. */
function threatOf(parameters) {
  const tag = (name) => parameters?.[name]?.[0];
  const damage =
    tag('tornadoDamageThreat') ?? tag('thunderstormDamageThreat') ?? tag('flashFloodDamageThreat');
  return {
    hailIn: hailSizeOf(parameters) ?? 0,
    windMph: parseInt(tag('maxWindGust'), 10) || 0,
    tornado: TORNADO_LEVELS.indexOf(tag('tornadoDetection')) + 1,
    damage: DAMAGE_LEVELS.indexOf(damage) + 1,
  };
}

const detailsOf = (alert) => ({
  sentAt: Date.parse(alert.sent),
  endsAt: Date.parse(alert.ends ?? alert.expires) || null,
  counties: alert.areaDesc ?? '',
  description: alert.description ?? '',
  instruction: alert.instruction ?? '',
  maxHailIn: hailSizeOf(alert.parameters),
  threat: threatOf(alert.parameters),
});

export const isTornado = ({ event }) => event === EVENT_BY_PHENOMENON.TO;

export const isInForce = ({ endsAt }, now) => endsAt === null || endsAt > now;

/**
 * @typedef {object} Warning
 * @property {string} series the same for every update of one warning, and used again next year
 * @property {string} office
 * @property {string} event
 * @property {boolean} isNew this is its first message
 * @property {number} sentAt
 * @property {number | null} endsAt
 * @property {string} counties
 * @property {string} description
 * @property {string} instruction
 * @property {number | null} maxHailIn
 * @property {{ hailIn: number, windMph: number, tornado: number, damage: number }} threat
 */

/**
 * One record for each warning in force. A warning that is canceled for some of its counties stays
 * in force for the rest.
 * @returns {Warning[]}
 */
export function readWarnings(reply, now) {
  if (!Array.isArray(reply?.features) || !reply.features.every((each) => each?.properties)) {
    throw new Error('api.weather.gov sent something other than a list of alerts');
  }
  const alerts = reply.features
    .map((feature) => feature.properties)
    .filter((alert) => alert.status === 'Actual');
  const replaced = new Set(
    alerts.flatMap((alert) => alert.references ?? []).map((earlier) => earlier.identifier),
  );
  const segments = alerts
    .filter((alert) => !replaced.has(alert.id))
    .flatMap((alert) => identify(alert).map((identity) => ({ ...identity, ...detailsOf(alert) })))
    .filter((segment) => OFFICE_BY_CODE.has(segment.office) && isInForce(segment, now))
    .sort((a, b) => a.sentAt - b.sentAt);
  return [...new Map(segments.map((segment) => [segment.series, segment])).values()];
}
