/**
 * Stores each of a storm day's summaries once. Quick for reports that come in order of time.
 * @returns {(report: { stormDay: string, summary?: string }) => number | null} its summary's id
 */
export function summaryKeeper(db) {
  const heldOn = db.prepare('SELECT text, summary_id FROM summaries WHERE storm_day = ?').raw();
  const insert = db.prepare('INSERT INTO summaries (storm_day, text) VALUES (?, ?)');
  let day = {};
  return ({ stormDay, summary }) => {
    if (!summary) return null;
    if (day.stormDay !== stormDay) day = { stormDay, ids: new Map(heldOn.all(stormDay)) };
    if (!day.ids.has(summary)) day.ids.set(summary, insert.run(stormDay, summary).lastInsertRowid);
    return day.ids.get(summary);
  };
}

export function dropUnusedSummaries(db, stormDays) {
  const drop = db.prepare(`
    DELETE FROM summaries WHERE storm_day = :stormDay AND summary_id NOT IN
      (SELECT summary_id FROM reports WHERE storm_day = :stormDay AND summary_id NOT NULL)`);
  for (const stormDay of stormDays) drop.run({ stormDay });
}
