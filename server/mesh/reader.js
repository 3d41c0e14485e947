import { openReplaceable } from '../database.js';
import { eachCell } from './blocks.js';
import { SIDE, columnOf, rowOf } from './grid.js';
import { blocksListed, eachSquare } from './overview.js';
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

const touching =
  ({ top, bottom, left, right }) =>
  (block) => {
    const row = rowOf(block, 0);
    const column = columnOf(block, 0);
    return row + SIDE > top && row <= bottom && column + SIDE > left && column <= right;
  };

/** Reads the store, which workers and other processes write. */
export function openReader({ dataDir, log }) {
  const db = openReplaceable(storeFile(dataDir), openStoreFile, log);
  const version = db.prepare('PRAGMA data_version').pluck();
  const allDays = db.prepare('SELECT day, spans, sample FROM days').raw();
  const ofBlock = db
    .prepare(`SELECT ${gathered('day')} FROM blocks WHERE block = ? AND day BETWEEN ? AND ?`)
    .raw();
  const ofDay = db
    .prepare(
      `SELECT ${gathered('block')} FROM json_each(?) CROSS JOIN blocks ON block = value AND day = ?`,
    )
    .raw();
  const overviewOn = db.prepare('SELECT overview FROM overviews WHERE day = ?').pluck();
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

    /** `visit(day, place, value)` for a block's cells from day `first` to `last`, in the `rows` that have a bit. */
    eachCellOfBlock: (block, rows, [first, last], visit) =>
      eachGathered(ofBlock.get(block, first, last), visit, rows),

    /** `visit(row, column, value)` for a held day's cells in the blocks that a box of cells touches. */
    eachCellOfDay(day, box, visit) {
      const blocks = blocksListed(overviewOn.get(day)).filter(touching(box));
      eachGathered(ofDay.get(JSON.stringify(blocks), day), (block, place, value) =>
        visit(rowOf(block, place), columnOf(block, place), value),
      );
    },

    /** The same, from the day's overview: far quicker, and rough. */
    eachSquareOfDay: (day, box, visit) => eachSquare(overviewOn.get(day), touching(box), visit),

    close: () => db.close(),
  };
}
