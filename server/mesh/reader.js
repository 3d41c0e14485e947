import { openReplaceable } from '../database.js';
import { eachCell } from './blocks.js';
import { BLOCKS_ACROSS, SIDE, columnOf, rowOf } from './grid.js';
import { openStoreFile, storeFile } from './store.js';

// Many blocks as one row: a row for each costs several times as much to hand to JavaScript.
const gathered = (key) =>
  `json_group_array(${key}), json_group_array(length(runs)), CAST(group_concat(runs, '') AS BLOB)`;

function eachGathered([keys, lengths, bytes], visit, rows) {
  const sizes = JSON.parse(lengths);
  let start = 0;
  let key;
  const visitCell = (place, value) => visit(key, place, value);
  JSON.parse(keys).forEach((each, index) => {
    key = each;
    eachCell(bytes, start, (start += sizes[index]), visitCell, rows);
  });
}

/** Reads the store, which workers and other processes write. */
export function openReader({ dataDir, log }) {
  const db = openReplaceable(storeFile(dataDir), openStoreFile, log);
  const version = db.prepare('PRAGMA data_version').pluck();
  const allDays = db.prepare('SELECT day, spans, sample FROM days').raw();
  const ofBlock = db.prepare(`SELECT ${gathered('day')} FROM blocks WHERE block = ?`).raw();
  const ofDay = db
    .prepare(
      `SELECT ${gathered('block')} FROM blocks INDEXED BY blocks_by_day
       WHERE day = @day AND block BETWEEN @first AND @last
         AND block % ${BLOCKS_ACROSS} BETWEEN @west AND @east`,
    )
    .raw();
  let ledger;

  return {
    /**
     * The same object until the store changes.
     * @returns {{ held: Map<number, import('./spans.js').Span[] | null>, sample: boolean }}
     */
    ledger() {
      const current = version.get();
      if (ledger?.version !== current) {
        const rows = allDays.all();
        const held = new Map(rows.map(([day, spans]) => [day, spans && JSON.parse(spans)]));
        ledger = { version: current, held, sample: rows.some(([, , sample]) => sample) };
      }
      return ledger;
    },

    /** Makes a function whose reads all see the store at one moment. */
    atOnce: (read) => db.transaction(read),

    /** `visit(day, place, value)` for a block's cells on every day, in the `rows` that have a bit. */
    eachCellOfBlock: (block, rows, visit) => eachGathered(ofBlock.get(block), visit, rows),

    /** `visit(row, column, value)` for a day's cells in the blocks that a box of cells touches. */
    eachCellOfDay(day, { top, bottom, left, right }, visit) {
      const [north, south, west, east] = [top, bottom, left, right].map((cell) =>
        Math.floor(cell / SIDE),
      );
      const [first, last] = [north * BLOCKS_ACROSS, (south + 1) * BLOCKS_ACROSS - 1];
      eachGathered(ofDay.get({ day, first, last, west, east }), (block, place, value) =>
        visit(rowOf(block, place), columnOf(block, place), value),
      );
    },

    close: () => db.close(),
  };
}
