import { withFileInErrors } from '../database.js';
import { notFound, unavailable } from '../errors.js';
import { openCountyTable } from './countyTable.js';
import { createInstalls } from './installs.js';
import { createMailbox } from './mailbox.js';
import { sendNews } from './news.js';
import { countyOf, createOfficeFinder } from './officeFinder.js';
import { sendOutlooks } from './outlookMessages.js';
import { sendDigests, sendSummaries } from './reportMessages.js';
import { createReviser } from './revisions.js';
import { lockStore, openAlertsStore } from './store.js';
import { createWarnings } from './warnings.js';

/** Warnings, forecast offices, alert areas and the messages that they bring. */
export function openAlerts(surroundings, services) {
  const { dataDir, clock, sample } = surroundings;
  const lock = lockStore(dataDir);
  const db = openAlertsStore(dataDir);
  const countyTable = openCountyTable(surroundings);
  const named = (methods) =>
    Object.fromEntries(
      Object.entries(methods).map(([name, work]) => [name, withFileInErrors(db.name, work)]),
    );
  const mailbox = named(createMailbox(db, clock));
  const installs = named(createInstalls(db, clock, mailbox));
  const warnings = createWarnings(surroundings, mailbox);
  const finder = createOfficeFinder(services, countyTable);
  const parts = { clock, openedAt: clock(), services, finder, mailbox };

  // Sample weather is no news, even if its folder is served without --sample.
  const unlessSample = (send) => async () => {
    if (sample || services.archive.isSample()) return;
    await send(parts);
  };

  async function officesAt(point) {
    const offices = await finder.officesAt(point);
    if (offices.length > 0) return offices;
    if (countyOf(point)) {
      throw unavailable('The list of offices for that county is not ready yet.');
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
    sendOutlooks: unlessSample(sendOutlooks),
    sendDigests: unlessSample(sendDigests),
    sendSummaries: unlessSample(sendSummaries),
    reviseMessages: unlessSample(createReviser(parts)),
    sendNews: async (text) => sendNews(mailbox, text),
    messagesFor: installs.messagesFor,
    async prune() {
      await mailbox.prune();
      await installs.prune();
    },
    close() {
      countyTable.close();
      db.close();
      lock.close();
    },
  };
}
