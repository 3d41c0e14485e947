import * as v from 'valibot';
import { deleteArea, getMessages, putArea, putInstall } from '../../../api/alerts';
import { defineRecord } from '../../records';
import { getInstallId, getPushToken, keepPushToken } from './install';

const cursorRecord = defineRecord({
  name: 'push-cursor',
  title: 'place in the message queue',
  schema: v.pipe(v.number(), v.safeInteger(), v.minValue(0)),
  initial: 0,
});

let receiver;

/**
 * The Push of real use. No vendor wakes the phone, so it asks the backend for its messages.
 * @type {import('./sync').Push}
 */
export const FetchingPush = {
  isRegistered: async () => (await getPushToken()) !== null,

  async register(settings) {
    const { pushToken, areas } = await putInstall(await getInstallId(), settings);
    await keepPushToken(pushToken);
    return areas;
  },

  subscribe: async (area) => putArea(await getInstallId(), area),

  unsubscribe: async (area) => deleteArea(await getInstallId(), area),

  onMessage(callback) {
    receiver = callback;
  },

  async collect() {
    const pushToken = await getPushToken();
    let page;
    do {
      page = await getMessages(pushToken, await cursorRecord.load());
      if (page.messages.length > 0) await receiver(page.messages);
      // Only now: what the receiver could not store is fetched again.
      const { cursor } = page;
      await cursorRecord.update(() => cursor);
    } while (page.more);
  },
};
