import { deflateSync, inflateSync, strFromU8, strToU8 } from 'fflate';
import initSqlJs, { type Database as SqlJsDatabase } from 'sql.js';
import wasmUrl from 'sql.js/dist/sql-wasm-browser.wasm?url';

import { FakeDatabase } from '../../fakes/FakeDatabase';
import { DATABASE_KEY } from '../storageKeys';

const SAVE_DELAY_MS = 1000;
const IS_LATIN1 = true;

/** export() reopens the connection, which resets the foreign_keys pragma. */
function exportDatabase(sqlite: SqlJsDatabase): Uint8Array {
  const foreignKeysValue = sqlite.exec('PRAGMA foreign_keys')[0]?.values[0]?.[0];
  const bytes = sqlite.export();
  sqlite.exec(`PRAGMA foreign_keys = ${foreignKeysValue}`);
  return bytes;
}

/** Saves to localStorage because it is the only store that an unloading page writes reliably. */
export async function openPersistentDatabase(): Promise<FakeDatabase> {
  const sqlJs = await initSqlJs({ locateFile: () => wasmUrl });
  const savedText = localStorage.getItem(DATABASE_KEY);
  const sqlite = new sqlJs.Database(savedText ? inflateSync(strToU8(savedText, IS_LATIN1)) : null);
  let saveTimeoutId: number | null = null;

  function savePendingWrites(): void {
    if (saveTimeoutId === null) {
      return;
    }
    clearTimeout(saveTimeoutId);
    saveTimeoutId = null;
    const compressedBytes = deflateSync(exportDatabase(sqlite), { level: 1 });
    localStorage.setItem(DATABASE_KEY, strFromU8(compressedBytes, IS_LATIN1));
  }

  window.addEventListener('pagehide', savePendingWrites);
  return new FakeDatabase(sqlite, () => {
    saveTimeoutId ??= window.setTimeout(savePendingWrites, SAVE_DELAY_MS);
  });
}
