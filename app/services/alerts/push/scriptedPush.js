import { AREA_TOGGLES, activeAreas } from '../../../../core/alerts/areas.js';
import { deviceDateOf } from '../../../../core/dates.js';
import { isInForce } from '../../../../core/subscription.js';

const MADE_UP = 'This message is made up for the demo. It is not about real weather.';

const SCRIPT = {
  warning: { title: 'Severe Thunderstorm Warning', maxHailIn: 1.25 },
  outlook: { title: '30% hail risk today' },
  reportDigest: { title: 'Hail reported', reportCount: 7, maxHailIn: 1.75 },
  summary: { title: 'Evening storm summary', reportCount: 12, maxHailIn: 2 },
  news: { title: 'App news' },
};

const subscribed = new Map();
let settings;
let receiver;

const scripted = (kind, areaId, now) => ({
  id: `sample:${kind}:${areaId}:${deviceDateOf(now)}`,
  kind,
  areaId,
  reportCount: null,
  maxHailIn: null,
  ...SCRIPT[kind],
  title: `Sample: ${SCRIPT[kind].title}`,
  body: MADE_UP,
  sentAt: new Date(now).toISOString(),
  sample: true,
});

/**
 * The Push of tests and the demo: one made-up message a day for each thing that is opted in to.
 * @type {import('./sync').Push}
 */
export const ScriptedPush = {
  isRegistered: async () => subscribed.size > 0,

  async register(given) {
    settings = given;
    return [...subscribed.values()];
  },

  subscribe: async (area) => void subscribed.set(area.officeCode, area),

  unsubscribe: async (area) => void subscribed.delete(area.officeCode),

  onMessage(callback) {
    receiver = callback;
  },

  async collect() {
    const now = Date.now();
    const isPro = isInForce({ expiresAt: settings.proUntil }, now);
    const toggles = AREA_TOGGLES.filter(({ pro }) => isPro || !pro);
    const messages = activeAreas([...subscribed.values()], isPro).flatMap((area) =>
      toggles.filter(({ field }) => area[field]).map(({ kind }) => scripted(kind, area.id, now)),
    );
    await receiver(settings.newsOptIn ? [...messages, scripted('news', null, now)] : messages);
  },
};
