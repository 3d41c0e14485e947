// Reads every page of the database that it is given, and prints what it found as JSON.
import { existsSync } from 'node:fs';
import Database from 'better-sqlite3';

const [file] = process.argv.slice(2);
const found = {};
let db;
try {
  // A reader would leave a new log behind, and a writer would fold an old one into the file.
  db = new Database(file, { readonly: existsSync(`${file}-wal`), fileMustExist: true });
  found.format = db.pragma('user_version', { simple: true });
  const verdict = db.pragma('quick_check(1)', { simple: true });
  if (verdict !== 'ok')
    found.fault = { code: 'SQLITE_CORRUPT', message: verdict.split('\n').pop() };
} catch ({ code, message }) {
  found.fault = { code, message };
}
db?.close();
console.log(JSON.stringify(found));
