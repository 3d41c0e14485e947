import { namingFile } from '../database.js';
import { notFound, unavailable } from '../errors.js';
import { openCountyTable } from './countyTable.js';
import { createInstalls } from './installs.js';
import { createMailbox } from './mailbox.js';
import { sendNews } from './news.js';
import { createOfficeFinder } from './officeFinder.js';
import { sendOutlooks } from './outlookMessages.js';
import { sendDigests, sendSummaries } from './reportMessages.js';
import { openAlertsStore } from './store.js';
import { createWarnings } from './warnings.js';

/** Warnings, forecast offices, alert areas and the messages that they bring. */
export function openAlerts(surroundings, services) {
  const { dataDir, clock } = surroundings;
  const db = openAlertsStore(dataDir);
  const countyTable = openCountyTable(surroundings);
  const named = (methods) =>
    Object.fromEntries(
      Object.entries(methods).map(([name, work]) => [name, namingFile(db.name, work)]),
    );
  const installs = named(createInstalls(db, clock));
  const mailbox = named(createMailbox(db, clock));
  const warnings = createWarnings(surroundings, mailbox);
  const finder = createOfficeFinder(services, countyTable);
  const parts = { clock, openedAt: clock(), services, finder, mailbox };

  // Sample storms are no news, even if their folder is served without --sample.
  const fromRealStorms = (send) => async () => {
    if (services.archive.isSample()) return;
    await send(parts);
  };

  async function officesAt(point) {
    const offices = await finder.officesAt(point);
    if (offices.length > 0) return offices;
    if (services.places.localityAt(point)) {
      throw unavailable('This server has no table of forecast offices for that county yet.');
    }
    throw notFound('lat and lon are outside the lower 48 states and DC');
  }

  return {
    installs,
    officesAt,
    pollWarnings: warnings.poll,
    checkWarnings: warnings.check,
    importFile: countyTable.importFile,
    downloadCounties: countyTable.download,
    sendOutlooks: () => sendOutlooks(parts),
    sendDigests: fromRealStorms(sendDigests),
    sendSummaries: fromRealStorms(sendSummaries),
    sendNews: async (text) => sendNews(mailbox, text),
    messagesFor: (pushToken, after) => mailbox.read(installs.holderOf(pushToken), after),
    async prune() {
      await mailbox.prune();
      await installs.prune();
    },
    close() {
      countyTable.close();
      db.close();
    },
  };
}
